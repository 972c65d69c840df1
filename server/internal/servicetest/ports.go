package servicetest

import (
	"net"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
)

// The system assigns ephemeral ports above this range, so it never takes one whose server is stopped or still starting.
const (
	firstPort = 20000
	lastPort  = 29999
)

// ReservePorts returns count free loopback TCP ports that no other test gets until t ends.
func ReservePorts(t testing.TB, count int) []string {
	t.Helper()
	var ports []string
	for number := firstPort; number <= lastPort && len(ports) < count; number++ {
		if port := strconv.Itoa(number); tryReservePort(t, port) {
			ports = append(ports, port)
		}
	}
	require.Len(t, ports, count, "too few ports from %d to %d are free", firstPort, lastPort)
	return ports
}

// tryReservePort holds the UDP port of the same number as a lock, which also excludes other test processes.
func tryReservePort(t testing.TB, port string) bool {
	lock, err := net.ListenPacket("udp", "127.0.0.1:"+port)
	if err != nil {
		return false
	}
	t.Cleanup(func() { require.NoError(t, lock.Close()) })
	listener, err := net.Listen("tcp", "127.0.0.1:"+port)
	return err == nil && listener.Close() == nil
}

// IsListening reports whether the loopback port accepts a connection.
func IsListening(port string) bool {
	connection, err := net.Dial("tcp", "127.0.0.1:"+port)
	return err == nil && connection.Close() == nil
}
