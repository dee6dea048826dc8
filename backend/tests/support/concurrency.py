from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_in_parallel(*functions):
    """Start `functions` together, each on its own thread and connection; return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
