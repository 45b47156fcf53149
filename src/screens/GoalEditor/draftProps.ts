import type {GoalDraft} from '../../rules/editor/goalDraft';

/** What each part of the goal form takes. */
export type DraftProps = {
  draft: GoalDraft;
  onChange: (changes: Partial<GoalDraft>) => void;
};
