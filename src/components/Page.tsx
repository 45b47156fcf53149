import Pane, {type PaneProps} from './Pane';
import Stage from './Stage';

/** A screen of one pane. */
const Page = (props: PaneProps) => (
  <Stage>
    <Pane {...props} />
  </Stage>
);

export default Page;
