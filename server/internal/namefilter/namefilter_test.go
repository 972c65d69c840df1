package namefilter_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hopline/internal/namefilter"
)

func TestCheckAcceptsRealNames(t *testing.T) {
	names := []string{
		"Scunthorpe", "The Cock Tavern", "Dick Whittington", "The Three Golden Balls", "Essex Arms", "Canal Bar",
		"Yamashita", "Nazira", "Cassandra", "Mass Hole in One", "Queer Night Out", "のんべい横丁", "مقهى الليل",
	}
	for _, name := range names {
		assert.NoError(t, namefilter.Check("name", name), name)
	}
}

func TestCheckRejectsOffensiveNames(t *testing.T) {
	names := []string{"Shit Crawl", "FUCKERS", "xxfuckxx", "sh1t_head", "Fück this", "nazi.party", "big asshole"}
	for _, name := range names {
		assert.ErrorContains(t, namefilter.Check("team name", name), "That team name contains", name)
	}
}
