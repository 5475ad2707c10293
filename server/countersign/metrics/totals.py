from countersign.metrics.definitions import TOTAL_NAMES, Totals

__all__ = ["TOTAL_NAMES", "Totals"]
