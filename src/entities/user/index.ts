export { formatHandle } from './model/handle';
export { Avatar } from './ui/avatar';
