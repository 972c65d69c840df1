package routing

type queueEntry struct {
	priority float32
	node     node
}

// priorityQueue is a binary min-heap. It avoids container/heap, which allocates for every entry.
type priorityQueue []queueEntry

func (q *priorityQueue) push(entry queueEntry) {
	*q = append(*q, entry)
	entries, index := *q, len(*q)-1
	for index > 0 {
		parent := (index - 1) / 2
		if entries[parent].priority <= entry.priority {
			break
		}
		entries[index], index = entries[parent], parent
	}
	entries[index] = entry
}

func (q *priorityQueue) pop() queueEntry {
	entries := *q
	first, lastIndex := entries[0], len(entries)-1
	entries[0] = entries[lastIndex]
	*q = entries[:lastIndex]
	if lastIndex > 0 {
		q.siftDown(0)
	}
	return first
}

// restoreOrder re-establishes the heap after its priorities were changed.
func (q *priorityQueue) restoreOrder() {
	for index := len(*q)/2 - 1; index >= 0; index-- {
		q.siftDown(index)
	}
}

func (q *priorityQueue) siftDown(index int) {
	entries := *q
	entry := entries[index]
	for child := 2*index + 1; child < len(entries); child = 2*index + 1 {
		if child+1 < len(entries) && entries[child+1].priority < entries[child].priority {
			child++
		}
		if entry.priority <= entries[child].priority {
			break
		}
		entries[index], index = entries[child], child
	}
	entries[index] = entry
}
