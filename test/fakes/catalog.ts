import { createFixedCatalog } from '../../dev/standIns/fixedCatalog';

/** An in-memory catalog of common medications. After `setFailing(true)` every method rejects. */
export function createFakeCatalog() {
  let isFailing = false;
  return {
    ...createFixedCatalog({ getDelayMs: () => 0, isFailing: () => isFailing }),
    setFailing(value: boolean) {
      isFailing = value;
    },
  };
}
