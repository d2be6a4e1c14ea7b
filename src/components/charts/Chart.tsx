import {type ComponentProps, type ReactElement, useState} from 'react';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';
import {
  type ChartPoint,
  calculateChartLayout,
  findNearestIndex,
} from './chartLayout';
import type {ChartPlot} from './ChartPlot';

interface ChartProps {
  label: string;
  /** At least one bar, or at least two points of a line, ascending in `x`. */
  points: ChartPoint[];
  formatTick(value: number): string;
  selectedIndex: number | null;
  onSelect(index: number): void;
}

const CHART_HEIGHT = 150;
const ADJUSTING_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
// A touch's `locationX` is relative to its target, which must therefore never be a bar.
const styles = StyleSheet.create({
  frame: {height: CHART_HEIGHT},
  plot: {pointerEvents: 'none'},
});

/** The inline `require` keeps the chart library out of start-up. */
function LazyChartPlot(props: ComponentProps<typeof ChartPlot>): ReactElement {
  const Plot: typeof ChartPlot = require('./ChartPlot').ChartPlot;
  return <Plot {...props} />;
}

/** Bars, a line or both. The whole chart is one touch target, and a tap selects the nearest point. */
export function Chart({
  label,
  points,
  formatTick,
  selectedIndex,
  onSelect,
}: ChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const layout = calculateChartLayout(points, formatTick);

  function selectTouchedPoint({nativeEvent}: GestureResponderEvent): void {
    const {left, right} = layout.padding;
    const [minimumX, maximumX] = layout.domain.x;
    const ratio = (nativeEvent.locationX - left) / (width - left - right);
    onSelect(
      findNearestIndex(points, minimumX + ratio * (maximumX - minimumX)),
    );
  }

  function moveSelection(step: number): void {
    onSelect(((selectedIndex ?? 0) + step + points.length) % points.length);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      accessibilityActions={ADJUSTING_ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        moveSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectTouchedPoint}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}>
      {width > 0 && (
        <View style={styles.plot}>
          <LazyChartPlot
            points={points}
            layout={layout}
            width={width}
            height={CHART_HEIGHT}
            selectedPoint={
              selectedIndex === null ? undefined : points[selectedIndex]
            }
            formatTick={formatTick}
          />
        </View>
      )}
    </View>
  );
}
