import os

# The number of generated requests per operation, once valid and once invalid.
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "5"))
SEED = int(os.environ.get("FUZZ_SEED", "0"))
