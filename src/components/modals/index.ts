export {Dialog} from './Dialog';
export {DialogProvider, useDialog} from './DialogProvider';
export {Overlay} from './Overlay';
export {ToastProvider, useToast} from './ToastProvider';
export {useAttempt} from './useAttempt';
export {useGrant, wayAroundRefusal} from './useGrant';
