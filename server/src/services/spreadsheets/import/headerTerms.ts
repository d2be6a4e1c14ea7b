import type {ImportKind, ImportRow} from '../../../schemas/importRows.js';

const PARTY_TERMS = {
  phone:
    'phone, phone number, phone no, mobile, mobile number, telephone, tel, 电话, 手机, 手机号, 手机号码, 联系电话, 电话号码, 联系方式, 電話',
  address: 'address, 地址, 联系地址, 收货地址',
  note: 'note, notes, remark, remarks, comment, comments, 备注, 備註',
  dueDays:
    'due days, credit days, payment days, payment terms, 账期, 账期天数, 帐期, 付款天数',
  dueBasis: 'due basis, due from, 账期起算, 账期方式, 起算方式',
};
const PARTY_NAME_TERMS =
  'company, company name, name, 公司名称, 单位名称, 名称, 名稱, 姓名';
const BALANCE_TERMS =
  'opening balance, 期初余额, 期初欠款, balance, balance due, outstanding, 余额, 欠款, 欠款金额';

/** The comma-separated headers of each field. When two columns match one field, the earlier term wins. */
export const HEADER_TERMS: {
  [Kind in ImportKind]: Record<keyof ImportRow<Kind>, string>;
} = {
  products: {
    code: 'code, product code, item code, fabric code, sku, item no, item number, article no, art no, article, style no, 货号, 貨號, 产品编号, 商品编号, 产品编码, 商品编码, 面料编号, 布号, 款号, 编号, 编码, 編號',
    name: 'name, product name, item name, fabric name, product, fabric, item, description, 品名, 产品名称, 商品名称, 面料名称, 货品名称, 名称, 名稱, 产品, 商品',
    unit: 'unit, units, uom, unit of measure, 单位, 單位, 计量单位, 基本单位',
    category: 'category, fabric category, fabric type, 类别, 分类, 品类, 類別',
    composition:
      'composition, fibre content, fiber content, content, material, 成分, 成份, 材质',
    widthCm: 'width cm, width, 门幅, 幅宽, 宽度, 門幅',
    gsm: 'gsm, weight gsm, g/m2, fabric weight, weight, 克重',
    yarnCount: 'yarn count, yarn, 纱支, 支数',
    density: 'density, 密度, 经纬密度',
    barcode: 'barcode, ean, upc, 条码, 条形码',
    listPrice:
      'list price, selling price, sale price, sales price, 售价, 销售价, 销售单价, 标价, unit price, price, rate, 单价, 單價, 价格, 批发价',
    cost: 'cost, unit cost, cost price, purchase price, 成本, 成本价, 成本单价, 进价, 进货价, 采购价',
    colours: 'colours, colors, 颜色列表, 可选颜色, 全部颜色',
    reorderPoint:
      'reorder point, reorder level, minimum stock, min stock, 补货点, 安全库存, 最低库存, 预警库存, 库存预警',
    colour: 'colour, color, shade, 颜色, 顏色, 色号',
    batchNumber:
      'batch number, batch no, batch, dye lot, lot number, lot no, lot, 缸号, 缸號, 批号, 批次, 批次号',
    rollNumber: 'roll number, roll no, 匹号, 匹號, 卷号, 卷號',
    openingStock:
      'opening stock, opening quantity, 期初库存, 期初数量, stock, in stock, on hand, stock quantity, quantity, qty, 库存, 庫存, 库存数量, 数量, 數量',
  },
  customers: {
    ...PARTY_TERMS,
    name: `customer name, customer, client, 客户名称, 客户, 客户名, 客戶, ${PARTY_NAME_TERMS}`,
    email: 'email, email address, 邮箱, 电子邮箱, 电子邮件',
    creditLimit: 'credit limit, 信用额度, 赊账额度, 额度',
    creditRating: 'credit rating, rating, 信用等级, 信用评级',
    remind: 'remind, reminders, 催款提醒, 到期提醒, 提醒',
    remindByEmail: 'remind by email, email reminders, 邮件提醒',
    openingBalance: `${BALANCE_TERMS}, receivable, 期初应收, 应收, 应收款, 应收余额`,
  },
  suppliers: {
    ...PARTY_TERMS,
    name: `supplier name, supplier, vendor name, vendor, 供应商名称, 供应商, 供應商, ${PARTY_NAME_TERMS}`,
    isProcessor: 'is processor, processor, 是否加工厂, 加工厂, 加工商',
    leadTimeDays: 'lead time days, lead time, 交期, 货期, 交货天数, 交货周期',
    openingBalance: `${BALANCE_TERMS}, payable, 期初应付, 应付, 应付款, 应付余额`,
  },
};
