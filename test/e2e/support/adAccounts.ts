/** Makes the first readable ad account fail three syncs, and postpones the sync that would end the failures. */
export const FAILING_SYNCS_SQL = `
  UPDATE ad_accounts
  SET sync_failure_count = 3, sync_first_failed_at = now() - interval '2 hours', sync_error_cause = 'meta_error',
    sync_error_code = 100, sync_error_message = '(#100) Tried accessing nonexisting field (issues_info)',
    next_sync_at = now() + interval '1 hour'
  WHERE id = (SELECT id FROM ad_accounts WHERE readable ORDER BY name LIMIT 1)`;
