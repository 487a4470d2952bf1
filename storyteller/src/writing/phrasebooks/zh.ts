import type { Phrasebook } from '../phrasebook';

export const zh: Phrasebook = {
  tongue: 'Simplified Chinese (Allah is 真主)',
  letters: '\u4e00-\u9fff',
  marks: '。，、：；！？“”',
  quotes: ['“', '”'],
  space: '',
  places: [
    '在杏树园里',
    '在屋顶花园里',
    '在安静的沙滩上',
    '在小图书馆里',
    '在街角的面包店里',
    '在青草地上',
    '在老花房里',
    '在花市里',
    '在葡萄架下',
    '在山坡的农场里',
    '在下过雪的公园里',
    '在陶艺坊里',
  ],
  animals: [
    '小刺猬',
    '小灰兔',
    '小松鼠',
    '小黄鸭',
    '小花猫',
    '小绵羊',
    '小麻雀',
    '小毛驴',
    '小河狸',
    '小熊猫',
  ],
  friends: {
    boy: ['萨米', '卡里姆', '纳比勒', '拉米', '马明'],
    girl: ['赛丽玛', '丽娜', '达莉娅', '拉妮娅', '马兰'],
  },
  oldFriend: '老朋友',
  leads: ({ all, one, friend, place }) => ({
    title: [`${all.name}的`],
    plainTitle: [`${all.name}遇见${friend.name}`, `${all.name}的宁静傍晚`],
    opening: [
      `一个金色的下午，${all.name}${place}散步。那里有`,
      `太阳快下山了，${all.name}还${place}。空气里飘着`,
      `${place}，每天都有新鲜事。今天，${all.name}发现了`,
    ],
    openingAnywhere: [`一个安静的下午，${all.name}`, `故事开始的那一天，${all.name}`],
    greeting: [
      `这时，${friend.name}走了过来。${one.name}说：“安色俩目阿来库木！”${friend.name}回答：“吾阿来库色俩目！”然后`,
      `“安色俩目阿来库木！”原来是${friend.name}来了。${one.name}高兴地回答：“吾阿来库色俩目！”大家一起`,
    ],
    trouble: [
      `过了一会儿，${one.name}发现`,
      '可是，出了一个小小的问题。原来，',
      `${friend.name}轻轻叹了口气，因为`,
    ],
    beginning: [
      `${one.name}慢慢吸了一口气，说：“奉真主之名。”${one.form('他/她')}开始`,
      `${one.name}说：“奉真主之名，我们试试吧。”${one.form('他/她')}小心地`,
    ],
    deed: [
      `${one.name}想到了一个好主意。${one.form('他/她')}`,
      `${one.name}知道该怎么帮忙。${one.form('他/她')}`,
      `${one.name}暖暖地笑了，`,
      `${one.name}想了一会儿，然后`,
    ],
    challenge: ['有些事情需要慢慢练习，这没有关系。', '接下来的这一刻，需要一颗温柔的心。'],
    outcome: [
      `终于，一切都好了。${all.name}说：“感赞真主！”${all.form('他/她', '他们/她们')}`,
      `事情一点一点办成了。${one.name}笑着说：“感赞真主。”眼前的`,
    ],
    thanks: [
      `${friend.name}开心地说：“愿真主回赐${all.form('你', '你们')}。”大家坐下来，`,
      `${friend.name}说：“玛沙安拉，做得真好！”告别之前，`,
    ],
    wonder: [`星星出来了。${one.name}轻声说：“赞主清净。”天空`, '四周慢慢安静下来。月亮'],
    bed: [`晚上，${all.name}钻进了被窝。被子`, `该睡觉了。${all.name}打了个哈欠，`],
    goodnight: [
      `${all.name}感谢真主赐予这美好的一天，甜甜地睡着了。`,
      `在真主的爱护中，${all.name}安安稳稳地进入了梦乡。`,
    ],
  }),
};
