"""CPU-heavy calls in a web process, whose requests all run on the one thread of gevent's event loop."""

from collections.abc import Callable
from concurrent.futures import Executor, ThreadPoolExecutor
from functools import cache
from typing import ParamSpec, TypeVar

from gevent import threadpool
from gevent.monkey import is_module_patched

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

THREAD_COUNT = 2


def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Let other requests run until function returns. It has no application context."""
    return get_executor().submit(function, *args, **kwargs).result()


@cache
def get_executor() -> Executor:
    """Once gevent has patched the standard library, the standard executor runs its calls on the event loop."""
    executor_class = threadpool.ThreadPoolExecutor if is_module_patched("threading") else ThreadPoolExecutor
    return executor_class(max_workers=THREAD_COUNT)
