import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/layout';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { SearchBar } from '@/components/common/SearchBar';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { SiteFormSheet } from '@/components/sites/SiteFormSheet';
import { SiteList } from '@/components/sites/SiteList';
import { SiteSearchResults } from '@/components/sites/SiteSearchResults';
import { createSearchKey } from '@/domain/text/searchKey';
import { useSites } from '@/hooks/useSites';

export function SitesScreen() {
  const navigation = useNavigation();
  const sitesQuery = useSites();
  const { showSheet } = useOverlayHost();
  const [searchText, setSearchText] = useState('');
  const isEmpty = sitesQuery.data?.length === 0;
  const isSearching = !isEmpty && createSearchKey(searchText) !== '';

  function handleCreate() {
    // An active search could hide the new site.
    setSearchText('');
    showSheet(closeSheet => <SiteFormSheet onClose={closeSheet} />);
  }

  const actions = (
    <>
      <Chip
        label="History"
        icon={History}
        onPress={() => navigation.navigate('History', { query: searchText })}
      />
      <Chip label="Scan" icon={ScanLine} onPress={() => navigation.navigate('Scan')} />
    </>
  );
  const footer = isEmpty ? (
    <Button label="Create site" icon={Plus} onPress={handleCreate} />
  ) : (
    <Row>
      <SearchBar value={searchText} onChangeText={setSearchText} />
      <IconButton
        label="Create site"
        icon={Plus}
        color="onPrimary"
        background="primary"
        onPress={handleCreate}
      />
    </Row>
  );
  return (
    <Screen title="Sites" actions={actions} footer={sitesQuery.data && footer}>
      <QueryContent query={sitesQuery}>
        {sites =>
          isSearching ? (
            <SiteSearchResults sites={sites} searchText={searchText} />
          ) : (
            <SiteList sites={sites} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
