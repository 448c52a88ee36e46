import type { NewsItem } from '@tfm/core/schemas/news';
import RainIcon from 'lucide-static/icons/cloud-rain.svg';
import type { ReactElement } from 'react';

import { useFormat } from '@/assets/format';
import { Glyph } from '@/components/common/Glyph';
import { ListRow } from '@/components/common/ListRow';
import CycloneIcon from '@/components/cyclones/cyclone.svg';
import { useStack } from '@/navigators/navigation';
import { useNowMs } from '@/store/clock';

export const NewsRow = ({ item }: { item: NewsItem }): ReactElement => {
  const format = useFormat();
  const stack = useStack();
  const nowMs = useNowMs();
  const publishedMs = Date.parse(item.publishedAt);
  return (
    <ListRow
      leading={<Glyph icon={item.kind === 'weather-advisory' ? RainIcon : CycloneIcon} />}
      title={item.title}
      detail={`${format.when(publishedMs, nowMs)} · ${format.age(nowMs - publishedMs)}`}
      onPress={() => stack.navigate('NewsItem', { id: item.id })}
    />
  );
};
