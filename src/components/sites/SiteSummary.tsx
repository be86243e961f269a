import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { countRecords } from '@/domain/records/recordCounts';
import { formatCount } from '@/domain/text/formatCount';
import { colors, sizes } from '@/theme';
import type { Site } from '@/types/site';

import { SiteDetailsSheet } from './SiteDetailsSheet';

/** The first lines of the name and the note. A tap shows both in full. */
export function SiteSummary({ site }: { site: Site }) {
  const { showSheet } = useOverlayHost();
  const handlePress = () =>
    showSheet(closeSheet => <SiteDetailsSheet site={site} onClose={closeSheet} />);
  return (
    <Touchable aria-label={`Site details, ${site.name}`} onPress={handlePress}>
      <Row>
        <Fill>
          <Text variant="title" numberOfLines={2}>
            {site.name}
          </Text>
          <Text color="textSecondary" numberOfLines={2}>
            {site.note || formatCount(countRecords(site), 'record')}
          </Text>
        </Fill>
        <ChevronRight size={sizes.icon} color={colors.placeholder} />
      </Row>
    </Touchable>
  );
}
