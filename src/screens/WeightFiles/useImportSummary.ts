import {useMemo} from 'react';
import {useNotation} from '../../hooks/useNotation';
import type {Question} from '../../rules/csv/questions/choices';
import {settleOwnWeights} from '../../rules/csv/questions/people';
import {summaryOf, type Summary} from '../../rules/csv/summary';
import {useAppSelector} from '../../store/hooks';
import {selectKnownWeighIns} from '../../store/slices/tombstones';
import type {ImportDraft} from './useImportDraft';

/** Asks whose weights the rows are, if that is in doubt, and then tells what an import would add. */
export const useImportSummary = (
  draft: ImportDraft | undefined,
): {whose?: Question; summary?: Summary} => {
  const notation = useNotation();
  const known = useAppSelector(selectKnownWeighIns);
  return useMemo(() => {
    if (!draft?.rows) {
      return {};
    }
    const {rows, choices} = draft;
    const {question, own} = settleOwnWeights(rows.weighIns, choices, notation);
    const isOpen = question && question.answer === undefined;
    return {
      whose: question,
      summary: isOpen ? undefined : summaryOf(rows, own, known),
    };
  }, [draft, known, notation]);
};
