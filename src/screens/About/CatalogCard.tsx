import type { ReactElement } from 'react';
import { ListGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useDateFormatter } from '../../components/useDateFormatter';
import { CATALOG_NOT_CURRENT_NOTICE, NLM_ATTRIBUTION } from '../../domain/catalog/attribution';
import { useCatalogReleaseDate } from '../../queries/useCatalogReleaseDate';
import { Footnote } from '../forms/Footnote';

export function CatalogCard(): ReactElement {
  const { formatDate } = useDateFormatter();
  const { data: releaseDate, isPending } = useCatalogReleaseDate();
  const placeholder = isPending ? 'Loading…' : 'Unavailable';
  return (
    <>
      <ListGroup>
        <ListRow title="RxNorm release" value={releaseDate ? formatDate(releaseDate, 'withYear') : placeholder} />
        <ListRow title={CATALOG_NOT_CURRENT_NOTICE} />
      </ListGroup>
      <Footnote text={NLM_ATTRIBUTION} />
    </>
  );
}
