import SearchIcon from 'lucide-static/icons/search.svg';
import ClearIcon from 'lucide-static/icons/x.svg';
import type { ComponentProps, ReactElement } from 'react';

import { Glyph } from './Glyph';
import { GlyphButton } from './GlyphButton';
import { TextField } from './TextField';

interface Props extends ComponentProps<typeof TextField> {
  value: string;
  clearLabel: string;
  onClear(): void;
}

export const SearchField = ({ clearLabel, onClear, ...field }: Props): ReactElement => (
  <TextField
    {...field}
    enterKeyHint="search"
    leading={<Glyph icon={SearchIcon} size={20} />}
    trailing={
      field.value !== '' && <GlyphButton icon={ClearIcon} label={clearLabel} onPress={onClear} />
    }
  />
);
