from concurrent.futures import ThreadPoolExecutor


def run_concurrently(function, arguments):
    """Calls `function` once per argument, each in its own thread, and returns the results."""
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))
