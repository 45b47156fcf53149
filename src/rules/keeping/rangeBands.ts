import type {Series, Span} from '../chart/series';
import type {KeptWeight} from '../records/records';

/** A rectangle for each range that was in force within the span. */
export const rangeBands = (kept: KeptWeight, span: Span): Series[] =>
  [...kept.earlierRanges, {...kept, through: Infinity}].flatMap(
    ({weightKg, marginKg, through}, index, ranges) => {
      const from = Math.max(
        span.from,
        index > 0 ? ranges[index - 1].through + 1 : kept.startDate,
      );
      const to = Math.min(span.to, through + 1);
      const [low, high] = [weightKg - marginKg, weightKg + marginKg];
      return from < to
        ? [{times: [from, to, to, from], values: [high, high, low, low]}]
        : [];
    },
  );
