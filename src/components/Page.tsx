import Pane, {type PaneProps} from './Pane';
import Stage, {type StageProps} from './Stage';

/** A screen of one pane. */
const Page = ({tab, ...props}: PaneProps & StageProps) => (
  <Stage tab={tab}>
    <Pane {...props} />
  </Stage>
);

export default Page;
