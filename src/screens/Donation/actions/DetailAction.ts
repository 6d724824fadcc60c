import type {ButtonAction} from '../../../components/Button';

export interface DetailAction extends ButtonAction {
    /** The first primary action is pinned to the bottom of the screen; all others follow the timeline. */
    emphasis: 'primary' | 'secondary' | 'destructive';
}
