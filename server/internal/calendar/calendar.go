// Package calendar exports a crawl as an iCalendar file.
package calendar

import (
	"fmt"
	"strings"
	"time"

	ical "github.com/arran4/golang-ical"

	"hopline/internal/apperror"
	"hopline/internal/openapi"
	"hopline/internal/textnorm"
)

// Export returns one event for an upcoming crawl. It takes the crawl as its viewer sees it, so a
// hidden stop cannot reach the file.
func Export(crawl openapi.Crawl) (string, error) {
	if crawl.State != openapi.CrawlStateUpcoming {
		return "", apperror.Conflict("not_upcoming", "Only an upcoming crawl can be added to a calendar.")
	}
	file := ical.NewCalendarFor("Hopline")
	file.SetMethod(ical.MethodPublish)

	// The id and the sequence make a second export update the first event.
	event := file.AddEvent(crawl.ID.String() + "@hopline")
	event.SetSequence(crawl.Version)
	event.SetDtStampTime(crawl.UpdatedAt)
	event.SetStartAt(crawl.StartAt)
	event.SetEndAt(crawl.StartAt.Add(getDuration(crawl)))
	event.SetSummary(textnorm.CleanLine(crawl.Title))
	event.SetDescription(describeStops(crawl.Stops))
	if meetingPoint := crawl.Stops[0].Bar; meetingPoint != nil {
		event.SetLocation(describeBar(meetingPoint))
		event.SetGeo(fmt.Sprintf("%.6f", meetingPoint.Lat), fmt.Sprintf("%.6f", meetingPoint.Lon))
	}
	return file.Serialize(ical.WithNewLineWindows), nil
}

func getDuration(crawl openapi.Crawl) time.Duration {
	var duration time.Duration
	if crawl.RouteDurationS != nil {
		duration = time.Duration(*crawl.RouteDurationS) * time.Second
	}
	for _, stop := range crawl.Stops {
		duration += time.Duration(stop.Minutes) * time.Minute
	}
	return duration.Round(time.Minute)
}

func describeStops(stops []openapi.Stop) string {
	lines := make([]string, len(stops))
	for index, stop := range stops {
		description := "Mystery stop"
		if stop.Bar != nil {
			description = describeBar(stop.Bar)
		}
		lines[index] = fmt.Sprintf("%d. %s", stop.Order, description)
	}
	return strings.Join(lines, "\n")
}

// describeBar returns one line, because the library does not escape a carriage return.
func describeBar(bar *openapi.Bar) string {
	if bar.Address == nil {
		return textnorm.CleanLine(bar.Name)
	}
	return textnorm.CleanLine(bar.Name + ", " + *bar.Address)
}
