export {defineMessages} from '../../core/wording/defineMessages';
