import type { cities as en } from '../en/cities';
import type { Translation } from '../translation';

export const cities: Translation<typeof en> = {
  choose: '选择城市',
  search: '城市、拼音或机场代码',
  searchStations: '城市、车站或拼音',
  station: '%{name}站',
  allStations: '所有车站',
  recent: '最近选择',
  popularMainland: '境内热门',
  popularOutside: '国际及港澳台热门',
  all: '全部城市',
  empty: '没有匹配的城市',
  emptyHint: '试试中文名、英文名、拼音或机场代码。',
  nearestAirport: '无机场，可选邻近的%{city}，距 %{distance} 公里',
};
