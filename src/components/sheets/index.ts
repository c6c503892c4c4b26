export {type Option, OptionList} from './OptionList';
export {Sheet} from './Sheet';
