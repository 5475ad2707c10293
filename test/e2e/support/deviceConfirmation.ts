import { runSql } from "./database";
import { getEnvironment } from "./environment";

/** Turns on "Confirm new devices", which the development agency has off. */
export function enableDeviceConfirmation(): void {
  runSql(getEnvironment().databaseName, "UPDATE organizations SET confirm_new_devices = true");
}
