import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { fetchMedia } from '../../lib/api/mediaClient';
import { MEDIA_CATEGORIES } from '../../lib/contract';
import { PERSISTED_CATALOG } from '../../lib/queryCache';

export const ALL_CATEGORIES = 'all';

/** Returns the `query` of one media kind, and the `{options, value, onChange}` of its category tabs. */
export function useMediaCatalog(kind, search = '') {
  const { t } = useFormat();
  const [category, setCategory] = useState(ALL_CATEGORIES);
  const filter = {
    kind,
    category: category === ALL_CATEGORIES ? undefined : category,
    search: search || undefined,
  };
  const query = usePagedQuery({
    queryKey: ['media', filter],
    fetchPage: (cursor) => fetchMedia({ ...filter, cursor }),
    ...(!search && PERSISTED_CATALOG),
  });
  const options = [ALL_CATEGORIES, ...MEDIA_CATEGORIES[kind]].map((value) => ({
    value,
    label: t(`media.categories.${value}`),
  }));
  return { query, categoryTabs: { options, value: category, onChange: setCategory } };
}
