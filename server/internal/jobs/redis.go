package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
)

const (
	queueName   = "hopline"
	concurrency = 4
	taskTimeout = 5 * time.Minute
)

// RedisQueue is the TaskQueue on asynq. However many replicas run, one of them takes each
// interval's task.
type RedisQueue struct {
	connection asynq.RedisConnOpt
}

// NewRedisQueue parses redisURL. It does not connect, so the server starts while Redis is down.
func NewRedisQueue(redisURL string) (*RedisQueue, error) {
	connection, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		// The parser's error repeats the URL, which may hold a password.
		return nil, errors.New("REDIS_URL is invalid, expected redis://[:password@]host:port[/db] or rediss://")
	}
	return &RedisQueue{connection: connection}, nil
}

// Run enqueues and processes the jobs until ctx ends.
func (q *RedisQueue) Run(ctx context.Context, jobs []Job) error {
	router := asynq.NewServeMux()
	for _, job := range jobs {
		router.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error {
			if err := job.Run(ctx); err != nil {
				// The next interval is the retry, so asynq need not keep the failed task.
				slog.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
			}
			return nil
		})
	}

	worker := asynq.NewServer(q.connection, asynq.Config{
		Concurrency: concurrency,
		Queues:      map[string]int{queueName: 1},
		LogLevel:    asynq.WarnLevel,
	})
	if err := worker.Start(router); err != nil {
		return fmt.Errorf("start asynq worker: %w", err)
	}
	client := asynq.NewClient(q.connection)
	RunAtIntervals(ctx, jobs, func(ctx context.Context, job Job) error {
		return enqueueOncePerInterval(ctx, client, job)
	})
	worker.Shutdown()
	return client.Close()
}

// enqueueOncePerInterval derives the task id from the interval, and retains the finished task so
// that the id stays taken for the other replicas.
func enqueueOncePerInterval(ctx context.Context, client *asynq.Client, job Job) error {
	taskID := fmt.Sprintf("%s:%d", job.Name, time.Now().Truncate(job.Interval).UnixMilli())
	_, err := client.EnqueueContext(ctx, asynq.NewTask(job.Name, nil),
		asynq.Queue(queueName), asynq.TaskID(taskID), asynq.Retention(2*job.Interval), asynq.Timeout(taskTimeout))
	if errors.Is(err, asynq.ErrTaskIDConflict) {
		return nil
	}
	return err
}
