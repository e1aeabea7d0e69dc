import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EncodingOption, TextEncoding } from '../../domain/import/encodings';
import { Row, RowGroup } from '../common';
import { ImportHeading } from './ImportHeading';

type EncodingOptionsProps = {
  fileName: string;
  options: readonly EncodingOption[];
  isDisabled: boolean;
  onSelect: (encoding: TextEncoding) => void;
};

/** Asks which decoding of a file's words is the right one. */
export function EncodingOptions({
  fileName,
  options,
  isDisabled,
  onSelect,
}: EncodingOptionsProps): ReactElement {
  const { t } = useTranslation('import');
  return (
    <>
      <ImportHeading title={t('encoding.title')} message={t('encoding.message', { fileName })} />
      <RowGroup label={t('encoding.optionsLabel')}>
        {options.map(({ encoding, sample }) => (
          <Row
            key={encoding}
            icon="translate"
            tone="document"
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
