import Button from './Button';

type FoldButtonProps = {
  /** What is folded, such as "3 later checkpoints". */
  contents: string;
  isOpen: boolean;
  onToggle: () => void;
};

const FoldButton = ({contents, isOpen, onToggle}: FoldButtonProps) => (
  <Button
    look="link"
    icon={isOpen ? 'chevron-up' : 'chevron-down'}
    label={`${isOpen ? 'Hide' : 'Show'} ${contents}`}
    onPress={onToggle}
  />
);

export default FoldButton;
