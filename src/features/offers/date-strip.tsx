import {
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, View } from 'react-native';

import { useDatePicker } from '@/components/form/use-date-picker';
import { HeaderButton } from '@/components/header';
import { Text } from '@/components/text';
import { BAR_LABEL_PROPS, MAX_BAR_FONT_SCALE, useFontScale } from '@/components/text-scale';
import { Touchable } from '@/components/touchable';
import { countDays, getToday } from '@/lib/dates';
import { playSelectionHaptic } from '@/lib/haptics';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

import { type DateBounds, listNearbyDates } from './search-dates';

/** At the default font size. */
const MIN_CELL_WIDTH = 58;
const RADIUS_DAYS = 10;

interface DatePriceProps {
  /** Undefined while unknown, and null for a day without departures. */
  priceFen: number | null | undefined;
  isSelected?: boolean;
}

export function DatePrice({ priceFen, isSelected }: DatePriceProps): ReactNode {
  return (
    <Text
      isTabular
      {...BAR_LABEL_PROPS}
      className={mergeClasses(
        'min-h-4 font-semibold text-caption',
        isSelected ? 'text-on-accent' : 'text-on-header',
      )}
    >
      {priceFen === null ? '–' : priceFen !== undefined && formatMoney(priceFen)}
    </Text>
  );
}

interface DateCellProps extends PropsWithChildren {
  date: string;
  width: number;
  isSelected: boolean;
  onPress(): void;
}

function DateCell({ date, width, isSelected, onPress, children }: DateCellProps): ReactNode {
  const { t, formatPattern, formatDateWithWeekday } = useTranslation();
  return (
    <View style={{ width }}>
      <Touchable
        role="tab"
        aria-label={formatDateWithWeekday(date)}
        aria-selected={isSelected}
        onPress={onPress}
        className={mergeClasses(
          'min-h-11 items-center justify-center rounded-field p-0.5',
          isSelected ? 'bg-on-header' : 'bg-header',
        )}
      >
        <Text
          {...BAR_LABEL_PROPS}
          className={mergeClasses('text-caption', isSelected ? 'text-on-accent' : 'text-on-header/75')}
        >
          {date === getToday() ? t('common.today') : formatPattern(date, 'ddd')}
        </Text>
        <Text
          {...BAR_LABEL_PROPS}
          className={mergeClasses('font-semibold', isSelected ? 'text-on-accent' : 'text-on-header')}
        >
          {formatPattern(date, t('offers.stripDateFormat'))}
        </Text>
        {children}
      </Touchable>
    </View>
  );
}

export interface DateStripProps {
  value: string;
  bounds: DateBounds;
  onChange(date: string): void;
  /** Returns a `DatePrice`. `isVisible` is false for a cell outside the viewport. */
  renderPrice?(date: string, isVisible: boolean): ReactNode;
}

/** The days around `value` and a button for the date picker. Goes inside a `Header`. */
export function DateStrip({ value, bounds, onChange, renderPrice }: DateStripProps): ReactNode {
  const { t } = useTranslation();
  const { picker, openPicker } = useDatePicker({
    title: t('offers.chooseDate'),
    value,
    ...bounds,
    onSelect: onChange,
  });
  const minCellWidth = MIN_CELL_WIDTH * Math.min(useFontScale(), MAX_BAR_FONT_SCALE);
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  // The range moves only when `value` reaches its edge, so that cells do not shift under a press.
  const [centreDate, setCentreDate] = useState(value);
  if (Math.abs(countDays(centreDate, value)) >= RADIUS_DAYS) setCentreDate(value);
  const dates = listNearbyDates(centreDate, RADIUS_DAYS, bounds);

  // A whole number of cells fills the viewport, with `value` in the middle.
  const viewportWidth = Math.max(minCellWidth, measuredWidth);
  const visibleCount = Math.floor(viewportWidth / minCellWidth);
  const cellWidth = viewportWidth / visibleCount;
  const centredIndex = dates.indexOf(value) - Math.floor((visibleCount - 1) / 2);
  const startIndex = Math.max(0, Math.min(centredIndex, dates.length - visibleCount));
  const offset = startIndex * cellWidth;
  const [scroll, setScroll] = useState<{ value: string; index: number }>();
  const firstVisibleIndex = scroll?.value === value ? scroll.index : startIndex;
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: offset, animated: false });
  }, [offset, value]);

  function selectDate(date: string): void {
    playSelectionHaptic();
    setScroll(undefined);
    onChange(date);
  }

  return (
    <View className="-mt-1 flex-row items-center gap-2">
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        snapToInterval={cellWidth}
        onMomentumScrollEnd={({ nativeEvent }) =>
          setScroll({ value, index: Math.round(nativeEvent.contentOffset.x / cellWidth) })
        }
        onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
      >
        {dates.map((date, index) => (
          <DateCell
            key={date}
            date={date}
            width={cellWidth}
            isSelected={date === value}
            onPress={() => selectDate(date)}
          >
            {renderPrice?.(date, index >= firstVisibleIndex && index < firstVisibleIndex + visibleCount)}
          </DateCell>
        ))}
      </ScrollView>
      <HeaderButton icon="calendar-month" label={t('offers.chooseDate')} onPress={openPicker} />
      {picker}
    </View>
  );
}
