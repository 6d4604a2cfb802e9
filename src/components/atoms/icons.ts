import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Atom from 'lucide-react-native/icons/atom';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Coffee from 'lucide-react-native/icons/coffee';
import Dna from 'lucide-react-native/icons/dna';
import Earth from 'lucide-react-native/icons/earth';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileDown from 'lucide-react-native/icons/file-down';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Mic from 'lucide-react-native/icons/mic';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Radical from 'lucide-react-native/icons/radical';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Shapes from 'lucide-react-native/icons/shapes';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import Square from 'lucide-react-native/icons/square';
import SquareFunction from 'lucide-react-native/icons/square-function';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import WholeWord from 'lucide-react-native/icons/whole-word';
import X from 'lucide-react-native/icons/x';

/** Icons are imported one by one, because Metro would bundle the package's whole index. */
export const ICONS = {
  alert: CircleAlert,
  arrowRight: ArrowRight,
  biology: Dna,
  calculator: Calculator,
  calendar: CalendarDays,
  camera: Camera,
  check: Check,
  checkCircle: CircleCheck,
  checklist: ListChecks,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  chevronUp: ChevronUp,
  chevronsUpDown: ChevronsUpDown,
  close: X,
  closeCircle: CircleX,
  cloudOff: CloudOff,
  cloudUpload: CloudUpload,
  coffee: Coffee,
  concepts: Lightbulb,
  decks: Layers,
  device: Smartphone,
  earth: Earth,
  edit: Pencil,
  english: PenLine,
  exam: ClipboardList,
  exportFile: Share,
  flag: Flag,
  flame: Flame,
  flip: RefreshCw,
  functions: SquareFunction,
  geometry: Shapes,
  grammar: SpellCheck,
  grid: LayoutGrid,
  home: House,
  hourglass: Hourglass,
  image: Image,
  imageOff: ImageOff,
  imagePlus: ImagePlus,
  importFile: FileDown,
  info: Info,
  lesson: BookOpenText,
  mail: Mail,
  math: Radical,
  microphone: Mic,
  minus: Minus,
  moon: Moon,
  pause: Pause,
  physics: Atom,
  play: Play,
  plus: Plus,
  privacy: ShieldCheck,
  progress: ChartLine,
  reading: BookOpen,
  retry: RotateCcw,
  science: FlaskConical,
  search: Search,
  settings: Settings,
  shuffle: Shuffle,
  signIn: LogIn,
  signOut: LogOut,
  stop: Square,
  strikethrough: Strikethrough,
  textSize: ALargeSmall,
  timer: Timer,
  timerHidden: EyeOff,
  trash: Trash2,
  trendDown: TrendingDown,
  trendUp: TrendingUp,
  triangle: TriangleRight,
  trophy: Trophy,
  undo: Undo2,
  user: UserRound,
  words: WholeWord,
};

export type IconName = keyof typeof ICONS;
