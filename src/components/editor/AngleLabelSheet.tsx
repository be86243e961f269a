import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/layout';
import { SearchBar } from '@/components/common/SearchBar';
import { Sheet } from '@/components/overlay/Sheet';
import type { AngleResult, LevelResult } from '@/types/measurement';

import { SavedReadingList } from './SavedReadingList';

type AngleLabelSheetProps = {
  onSelect(result: AngleResult | LevelResult): void;
  onUseLiveReading(): void;
  onClose(): void;
};

export function AngleLabelSheet({ onSelect, onUseLiveReading, onClose }: AngleLabelSheetProps) {
  const [searchText, setSearchText] = useState('');

  function handleSelect(result: AngleResult | LevelResult) {
    onClose();
    onSelect(result);
  }

  function handleUseLiveReading() {
    onClose();
    onUseLiveReading();
  }

  // A search hides the button, which leaves room for the results above the keyboard.
  const footer = (
    <>
      <Row>
        <SearchBar value={searchText} onChangeText={setSearchText} />
      </Row>
      {searchText === '' && (
        <Button label="Use live reading" icon={Gauge} onPress={handleUseLiveReading} />
      )}
    </>
  );
  return (
    <Sheet title="Add angle label" footer={footer} onClose={onClose}>
      <SavedReadingList searchText={searchText.trim()} onSelect={handleSelect} />
    </Sheet>
  );
}
