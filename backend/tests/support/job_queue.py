class RecordingJobQueue:
    def __init__(self):
        self.pending_jobs = []

    def enqueue(self, job_name, arguments):
        self.pending_jobs.append((job_name, arguments))
