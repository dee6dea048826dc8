class RecordingJobQueue:
    def __init__(self):
        self.pending_jobs = []

    def enqueue(self, job_name, arguments):
        self.pending_jobs.append((job_name, arguments))

    def mark_started(self, job_name, arguments):
        pass

    def fetch_adapter_failure_counts(self):
        return {}

    def fetch_queue_states(self):
        return []
