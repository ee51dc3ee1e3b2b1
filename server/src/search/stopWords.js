// Words that say nothing about a title's topic: function words and the
// vocabulary of asking. General stop word lists lack the latter and contain
// school topics such as "work", "order" and "时间".

function splitList(list) {
  return list.trim().split(/\s+/);
}

export const ENGLISH_STOP_WORDS = splitList(`
  about above actually after again all also always am an analogy and another answer any anybody
  anyone anything are aren as ask at back basic be because been before behind being below best
  better between both but by call can cannot come concept confused could couldn did didn differ
  difference do does doesn doing don done dont down during each easy either else even ever every
  exactly example explain explanation few for from get give go goes good got had happen has have
  he help her here him his how idea if im in instead into intuition intuitive is isn it its just
  keep know let like ll look lot made make many matter may me mean might more most much must my
  need never no nor not now of off on once one only or other our out over own please question re
  really same say see seem she should shouldn simple simply so some somebody someone something
  still stuck such take tell than that the their them then there these they thing think this those
  through to too under understand until up us use ve versus very vs want was wasn way we were what
  whats when where whether which while who whom whose why will with without won would wouldn yet
  you your`);

/** Without particles and endings. */
export const KOREAN_STOP_WORDS = splitList(`
  같은 같이 개념 건 것 게 경우 관계 관련 궁금 그 그것 그게 그냥 그런 그런데 그럼 그렇게 그리고 나 내
  너무 누가 누구 다 다르 다른 다시 대체 대한 대해 대해서 더 도대체 도와 돼요 되 되는 되는지 된 될 등
  때 때문 또는 뜻 많이 말 모르 모르겠 몰라요 못 무슨 무엇 뭐 뭐죠 뭔 뭔가요 뭔지 뭘 및 발생 방법 법
  부탁 비유 사용 사이 생기 생기는 서로 설명 수 쉬운 쉽게 쓰 아니 아닌 안 않 알려 어디 어떤 어떻게
  어려워요 언제 얼마나 없 예시 왜 원리 의미 이 이거 이것 이게 이런 이렇게 이유 이해 일어나 있 작동 잘
  저 정말 정확히 제 좀 중 중요 진짜 질문 차이 차이점 필요 하 하지만 한 할 항상 해야 헷갈려요`);

export const CHINESE_STOP_WORDS = splitList(`
  为什么 为何 什么 怎么样 怎么 怎样 如何 是不是 是否 有没有 有什么 有哪些 没有 哪些 哪里 哪个 多少
  到底 究竟 请问 请教 一下 一个 一些 一样 这个 那个 这些 那些 这样 那么 这么 我们 他们 有人 谁能
  能不能 可以 应该 需要 不能 不会 不懂 不太 不同 不是 明白 理解 解释 意思 区别 关系 之间 关于 问题
  原因 原理 作用 概念 例子 通俗 简单 因为 所以 但是 如果 还是 或者 以及 就是 总是 真的 时候 发生 产生
  的 了 吗 呢 啊 吧 是 和 与 在 我 你 它 这 那 也 都 就 很 又 把 被 请 啥 会 要`);

/** Topics that contain a one-character stop word. */
export const CHINESE_EXCEPTIONS = splitList(`
  社会 机会 议会 教会 会计 饱和 中和 共和 求和 和弦 存在 目的 被动 首都`);
