import type { routeSearch as en } from '../en/route-search';
import type { Translation } from '../translation';

export const routeSearch: Translation<typeof en> = {
  kinds: { oneWay: '单程', roundTrip: '往返', multiCity: '多程' },
  departure: '去程',
  return: '返程',
  leg: '第 %{number} 程',
  addLeg: '再加一程',
  remove: '删除',
  removeNamed: '删除%{leg}',
  steps: {
    outbound: '第 1 步：选择去程',
    return: '第 2 步：选择返程',
    leg: '选择第 %{step} 程，共 %{total} 程',
  },
};
