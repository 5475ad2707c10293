import subprocess
from contextlib import contextmanager

from sqlalchemy import make_url

from countersign.core.runtime import get_settings
from dev.environment import create_temporary_database


def get_libpq_url(database_url):
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)


@contextmanager
def restore_database_copy():
    """Dump the test's database and restore it as docs/operations.md describes. Yield the URL of the copy."""
    source_url = get_libpq_url(get_settings().database_url.get_secret_value())
    dump = subprocess.run(["pg_dump", "--format=custom", source_url], stdout=subprocess.PIPE, check=True).stdout
    with create_temporary_database() as copy_url:
        command = ["pg_restore", "--no-owner", "--single-transaction", "--dbname", get_libpq_url(copy_url)]
        subprocess.run(command, input=dump, check=True)
        yield copy_url
