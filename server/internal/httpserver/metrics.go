package httpserver

import (
	"database/sql"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Metrics collects request, connection pool and runtime metrics, and serves them to Prometheus.
type Metrics struct {
	http.Handler
	requestDuration *prometheus.HistogramVec
}

// NewMetrics registers the collectors.
func NewMetrics(pool *sql.DB) *Metrics {
	requestDuration := prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Name: "hopline_http_request_duration_seconds",
		Help: "Duration of HTTP requests by route pattern and status.",
	}, []string{"method", "route", "status"})

	registry := prometheus.NewRegistry()
	registry.MustRegister(
		requestDuration,
		collectors.NewDBStatsCollector(pool, "hopline"),
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
	)
	return &Metrics{Handler: promhttp.HandlerFor(registry, promhttp.HandlerOpts{}), requestDuration: requestDuration}
}

func (m *Metrics) observeRequest(method, route string, status int, duration time.Duration) {
	// A client chooses the method of an unrouted request, which would make the label set unbounded.
	if route == "" || status == http.StatusMethodNotAllowed {
		method = "other"
	}
	m.requestDuration.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}
