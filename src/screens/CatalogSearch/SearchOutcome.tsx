import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { LoadingState } from '../../components/LoadingState';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatCount } from '../../domain/text/phrases';
import type { CatalogSearch } from '../../queries/useCatalogSearch';
import type { CatalogChoice } from '../catalog/catalogChoice';
import { CatalogResults } from '../catalog/CatalogResults';
import { SearchMessage } from './SearchMessage';

interface SearchOutcomeProps {
  search: CatalogSearch;
  onChoose: (choice: CatalogChoice) => void;
}

export function SearchOutcome({ search, onChoose }: SearchOutcomeProps): ReactElement {
  useAnnouncement(search.status === 'success' ? formatCount(search.matches.length, 'result') : undefined);

  switch (search.status) {
    case 'tooShort':
      return <SearchMessage title="Find a medication" text="Type at least 3 letters of its brand or generic name." />;
    case 'loading':
      return <LoadingState label="Searching" rowCount={2} />;
    case 'error':
      return (
        <Banner
          kind="error"
          title="Catalog unavailable"
          text="The catalog couldn’t be opened. Try again, or enter the medication yourself."
          action={{ label: 'Retry', onPress: search.retry }}
        />
      );
    case 'success':
      return search.matches.length === 0 ? (
        <SearchMessage title="No matches" text="Check the spelling on the label, or enter it yourself." />
      ) : (
        <CatalogResults term={search.term} matches={search.matches} onChoose={onChoose} />
      );
  }
}
