import type { IconName } from '@/components/ui/Icon';
import type { Category, Status } from '@/lib/domain/vocabulary';
import type { Hue } from '@/lib/theme';

/** Each category keeps one icon and colour everywhere. */
export const CATEGORY_LOOKS: Record<Category, { icon: IconName; hue: Hue }> = {
  Line: { icon: 'airplane', hue: 'blue' },
  Base: { icon: 'construct', hue: 'purple' },
  Component: { icon: 'cog', hue: 'teal' },
};

export const STATUS_HUES: Record<Status, Hue> = { draft: 'grey', completed: 'orange', signed: 'green' };

export const SECTION_LOOKS = {
  line: CATEGORY_LOOKS.Line,
  base: CATEGORY_LOOKS.Base,
  component: CATEGORY_LOOKS.Component,
  parts: { icon: 'swap-horizontal', hue: 'orange' },
} as const;
