"""Write the API description to openapi.json, or to the path in the first argument."""

import json
import sys
from pathlib import Path

from dev.environment import create_tool_app

DEFAULT_OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    output_path = Path(sys.argv[1]) if len(sys.argv) > 1 else DEFAULT_OUTPUT_PATH
    description = create_tool_app().extensions["api"].spec.to_dict()
    output_path.write_text(json.dumps(description, indent=2, sort_keys=True) + "\n")
