import { exportBundles } from './exportBundles';
import { findBundleViolations, findConfigurationViolations } from './findViolations';
import { readConfiguration } from './readConfiguration';

const BYTES_PER_MEGABYTE = 1_000_000;

function reportViolations(subject: string, violations: string[]): void {
  console.log(`${violations.length === 0 ? 'PASS' : 'FAIL'} ${subject}`);
  for (const violation of violations) console.log(`  ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
}

async function checkNativeBuild(): Promise<void> {
  reportViolations('permissions, entitlements and linking', findConfigurationViolations(await readConfiguration()));

  console.log('Compiling the Hermes bundles...');
  for (const bundle of exportBundles()) {
    const megabytes = (bundle.byteCount / BYTES_PER_MEGABYTE).toFixed(2);
    const subject = `${bundle.platform} bundle (${megabytes} MB, ${bundle.sourcePaths.length} modules)`;
    reportViolations(subject, findBundleViolations(bundle));
  }
}

checkNativeBuild().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
