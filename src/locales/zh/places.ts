import type { places as en } from '../en/places';
import type { Translation } from '../translation';

export const places: Translation<typeof en> = {
  search: '机场、车站或商圈',
  useCurrentLocation: '使用当前位置',
  currentLocation: '当前位置（%{place}附近）',
  recent: '最近使用',
  inCity: '%{city}的地点',
  popularCities: '热门城市',
  kinds: { airport: '机场', station: '火车站', district: '商圈' },
  failures: {
    denied: '未获得定位权限，请手动输入地点。',
    blocked: '定位权限已关闭。请手动输入地点，或前往设置开启。',
    unavailable: '无法获取当前位置。请确认已开启定位服务，或手动输入地点。',
  },
  openSettings: '前往设置',
  empty: '没有匹配的地点',
  emptyHint: '试试城市名，或附近的机场、车站、商圈。',
  metres: '%{distance} 米',
};
