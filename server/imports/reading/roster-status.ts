import type { Employee } from '@earlybell/domain/contract/shapes';
import { BadRow, excerpt, squeeze } from './file-format';

type Status = Employee['rosterStatus'];

const YES = /^(yes|y|true|1)$/;
const NO = /^(no|n|false|0)$/;
const ACTIVE = /^(active.*|a|act|current|employed|enabled|(re)?hired?|available|working)$/;
const INACTIVE =
  /^((in|not|non)active.*|i|term|termed|((in)?voluntary)?terminat.*|resigned|retire[de]|separated|former|left|quit|dismissed|disabled|deactivated|archived|suspended|deceased|laidoff|furloughed|(on|(un)?paid)?leave.*|loa|donotuse)$/;
const KIND_OF_WORK =
  /^((full|part)time|ft|pt|oncall|perdiem|regular|temp(orary)?|seasonal|contractor|sub(stitute)?)+$/;

/** "Part-time" is still on the record of someone who has left, so it says nothing either way. */
export const tellsStatus = (cell: string): boolean => !KIND_OF_WORK.test(squeeze(cell));

function meaningOf(text: string, title: string): Status | undefined {
  const word = squeeze(text);
  // Under "Terminated?", a yes means the opposite.
  const [meansActive, meansInactive] = /inactive|term/.test(squeeze(title)) ? [NO, YES] : [YES, NO];
  if (ACTIVE.test(word) || meansActive.test(word)) return 'active';
  return INACTIVE.test(word) || meansInactive.test(word) ? 'inactive' : undefined;
}

export function readStatus(cell: string, title: string): Status | undefined {
  if (cell === '' || !tellsStatus(cell)) return undefined;
  // "T - Terminated" has one meaning, and "Active (On Leave)" has two.
  const parts = cell.split(/ [-–] |(?<=^\w)-|[:(,]/);
  const [meaning, other] = new Set(parts.flatMap((part) => meaningOf(part, title) ?? []));
  if (meaning && !other) return meaning;
  throw new BadRow(`The status “${excerpt(cell)}” is unclear. Use Active or Inactive.`);
}
