import type { offers as en } from '../en/offers';
import type { Translation } from '../translation';

export const offers: Translation<typeof en> = {
  origin: '出发城市',
  destination: '到达城市',
  date: '出发日期',
  swap: '交换出发和到达城市',
  cityRequired: '请选择城市。',
  nextTrip: '即将出发的行程',
  recentSearches: '最近搜索',
  chooseDate: '选择日期',
  stripDateFormat: 'MM-DD',
  lowestPrice: '最低价',
  inPolicyOnly: '只看符合差标',
  rating: '评分 %{rating}，满分 5 分',
  sorts: {
    price: '低价优先',
    departure: '最早出发',
    duration: '耗时最短',
    distance: '距离优先',
    rating: '好评优先',
    stars: '高星优先',
  },
  noDepartures: {
    flight: '当天没有航班',
    train: '当天没有车次',
    message: '试试其他日期或邻近城市。',
    nextDay: '查看后一天',
  },
  filters: {
    title: '筛选',
    titleWithCount: '筛选（%{count}）',
    reset: '重置',
    clear: '清除筛选',
    emptyHint: '清除筛选条件即可查看全部结果。',
    departureTime: '出发时段',
  },
  periods: {
    night: '06:00 前',
    morning: '06:00–12:00',
    afternoon: '12:00–18:00',
    evening: '18:00 后',
  },
};
