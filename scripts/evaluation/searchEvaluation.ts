import { z } from 'zod';
import type { CatalogIndex } from '../../src/domain/catalog/catalogMatch';
import { idSchema, parseCases } from './caseFile';
import { formatScore, type Evaluation } from './evaluation';

const RESULT_COUNT = 5;

const inputSchema = z.object({ id: idSchema, query: z.string() });
const caseSchema = inputSchema.extend({ expected: z.object({ catalogId: z.string() }) });

function listCatalogIds(query: string, catalogIndex: CatalogIndex): string[] {
  return catalogIndex
    .search(query)
    .slice(0, RESULT_COUNT)
    .map(({ catalogId }) => catalogId);
}

export const searchEvaluation: Evaluation = {
  listResults: (records, loadCatalog) => {
    const catalogIndex = loadCatalog();
    return parseCases(records, inputSchema).map(({ id, query }) => ({
      id,
      actual: listCatalogIds(query, catalogIndex),
    }));
  },

  createReport: (records, loadCatalog) => {
    const catalogIndex = loadCatalog();
    const results = parseCases(records, caseSchema).map(({ id, query, expected }) => {
      const catalogIds = listCatalogIds(query, catalogIndex);
      return {
        rank: catalogIds.indexOf(expected.catalogId) + 1,
        failureLine: `FAIL ${id}: "${query}" expected ${expected.catalogId}, actual ${JSON.stringify(catalogIds)}`,
      };
    });
    const formatShare = (title: string, maxRank: number): string =>
      formatScore(
        title,
        results.map(({ rank }) => rank >= 1 && rank <= maxRank),
      );
    return [
      ...results.filter(({ rank }) => rank !== 1).map(({ failureLine }) => failureLine),
      formatShare('First', 1),
      formatShare('In first three', 3),
      formatShare('In first five', RESULT_COUNT),
    ];
  },
};
