/** The kinds of cloth. A product name usually ends with one. */
export const FABRIC_TYPES = `
  batiste boucle broadcloth brocade calico cambric canvas challis chambray charmeuse chenille chiffon
  corduroy crepe damask denim dobby drill flannel fleece gabardine gauze georgette gingham habotai
  herringbone interlock jacquard jersey lace lawn lining melton mesh muslin organza ottoman oxford
  percale pique pongee ponte poplin rib ripstop sateen satin scuba seersucker sheeting sherpa shirting
  softshell suede suiting taffeta taslan terry tricot tulle tweed twill velour velvet voile waffle
  府绸 斜纹 平纹 纱卡 帆布 牛仔布 牛津布 牛津纺 青年布 贡缎 直贡 色丁 雪纺 乔其纱 欧根纱 巴厘纱 泡泡纱
  春亚纺 涤塔夫 尼丝纺 塔丝隆 塔夫绸 电力纺 素绉缎 双绉 桃皮绒 麂皮绒 灯芯绒 摇粒绒 珊瑚绒 法兰绒
  天鹅绒 金丝绒 羊羔绒 水晶绒 不倒绒 奥粒绒 牛奶丝 汗布 罗纹 珠地 棉毛布 卫衣布 毛圈布 罗马布 空气层
  华夫格 健康布 网眼布 鸟眼布 四面弹 华达呢 双面呢 粗花呢 哔叽 蕾丝 里布`
  .trim()
  .split(/\s+/);

/** The finishes and qualities that precede a kind of cloth. */
export const FABRIC_QUALIFIERS = `
  bleached bonded brushed coated combed cotton double dyed heavy knitted light linen melange
  mercerized nylon peached plain polyester printed single slub stretch striped viscose washed woven`
  .trim()
  .split(/\s+/);
