import Save from 'lucide-react-native/icons/save';
import { useState } from 'react';
import styled from 'styled-components/native';

import { ConversionForm } from '@/components/calc/ConversionForm';
import { MaterialForm } from '@/components/calc/MaterialForm';
import { ResultPanel } from '@/components/calc/ResultPanel';
import { useAreaDraft } from '@/components/calc/useAreaDraft';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Fill } from '@/components/common/layout';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SegmentedControl, type SelectOption } from '@/components/common/SegmentedControl';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { SaveSheet } from '@/components/save/SaveSheet';
import { SlopeInput } from '@/components/target/SlopeInput';
import { createCalcResult } from '@/domain/calc/calculation';
import { createConversionDraft, evaluateConversion } from '@/domain/calc/conversion';
import { createMaterialDraft, evaluateMaterial } from '@/domain/calc/evaluateMaterial';
import { evaluateSlope } from '@/domain/calc/evaluateSlope';
import { createSlopeDraft } from '@/domain/calc/parseSlope';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useSettings } from '@/hooks/useSettings';
import { spacing } from '@/theme';
import type { CalcType } from '@/types/measurement';

const CALCULATOR_OPTIONS: SelectOption<CalcType>[] = [
  { value: 'convert', label: 'Convert' },
  { value: 'slope', label: 'Slope' },
  { value: 'material', label: 'Material' },
];

const EMPTY_MESSAGES: Record<CalcType, string> = {
  convert: 'Enter a value and choose its units.',
  slope: 'Enter a slope in one form to see the others.',
  material: 'Enter the area or length, what one unit covers, and the loss.',
};

/** Below this height, as with the keyboard open, Save moves from the footer to the header. */
const MIN_HEIGHT_FOR_FOOTER = 440;

export function CalcScreen() {
  const { tatamiM2 } = useSettings();
  const { showSheet } = useOverlayHost();
  const [size, handleLayout] = useLayoutSize();
  const [calcType, setCalcType] = useState<CalcType>('convert');
  const [conversionDraft, setConversionDraft] = useAreaDraft(
    createConversionDraft,
    ({ text }) => text === '',
  );
  const [slopeDraft, setSlopeDraft] = useState(createSlopeDraft(''));
  const [materialDraft, setMaterialDraft] = useAreaDraft(
    createMaterialDraft,
    ({ texts }) => texts.quantity === '' && texts.coverage === '',
  );

  const evaluations = {
    convert: evaluateConversion(conversionDraft, tatamiM2),
    slope: evaluateSlope(slopeDraft),
    material: evaluateMaterial(materialDraft),
  };
  const { calculation } = evaluations[calcType];

  function handleSave() {
    if (calculation) {
      const result = createCalcResult(calcType, calculation);
      showSheet(closeSheet => <SaveSheet result={result} onClose={closeSheet} />);
    }
  }

  const isCompact = size !== null && size.height < MIN_HEIGHT_FOR_FOOTER;
  const saveProps = {
    label: 'Save result',
    icon: Save,
    disabled: !calculation,
    onPress: handleSave,
  };
  return (
    <Fill onLayout={handleLayout}>
      <Screen
        title={
          <SegmentedControl
            label="Calculator"
            options={CALCULATOR_OPTIONS}
            value={calcType}
            onChange={setCalcType}
          />
        }
        actions={isCompact && <IconButton color="onPrimary" background="primary" {...saveProps} />}
        footer={!isCompact && <Button {...saveProps} />}
      >
        <ResultPanel evaluation={evaluations[calcType]} emptyMessage={EMPTY_MESSAGES[calcType]} />
        <ScrollContent key={calcType}>
          <Form>
            {calcType === 'convert' && (
              <ConversionForm
                draft={conversionDraft}
                error={evaluations.convert.errors.value}
                onChange={setConversionDraft}
              />
            )}
            {calcType === 'slope' && (
              <SlopeInput
                label="Value"
                draft={slopeDraft}
                error={evaluations.slope.errors.slope}
                onChange={setSlopeDraft}
              />
            )}
            {calcType === 'material' && (
              <MaterialForm
                draft={materialDraft}
                errors={evaluations.material.errors}
                onChange={setMaterialDraft}
              />
            )}
          </Form>
        </ScrollContent>
      </Screen>
    </Fill>
  );
}

/** The padding lets the last field scroll high enough to show its error above the keyboard. */
const Form = styled.View`
  padding-bottom: ${spacing.lg}px;
`;
