export {SvgMap as SceneMap} from './svg/SvgMap';
