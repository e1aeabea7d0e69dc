import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EncodingOption, TextEncoding } from '../../domain/import/encodings';
import { Row, RowGroup } from '../common';
import type { FileDetails } from './FileSummary';
import { ImportOutcome } from './ImportOutcome';

type EncodingOptionsProps = {
  file: FileDetails;
  options: readonly EncodingOption[];
  isDisabled: boolean;
  onSelect: (encoding: TextEncoding) => void;
};

/** Asks which decoding of a file's words is the right one. */
export function EncodingOptions({
  file,
  options,
  isDisabled,
  onSelect,
}: EncodingOptionsProps): ReactElement {
  const { t } = useTranslation('import');
  return (
    <>
      <ImportOutcome
        icon="translate"
        tone="document"
        title={t('encoding.title')}
        message={t('encoding.message')}
        file={file}
      />
      <RowGroup label={t('encoding.optionsLabel')} leadingWidth={0}>
        {options.map(({ encoding, sample }) => (
          <Row
            key={encoding}
            title={sample}
            subtitle={t(`encoding.names.${encoding}`)}
            isDisabled={isDisabled}
            onPress={() => onSelect(encoding)}
          />
        ))}
      </RowGroup>
    </>
  );
}
