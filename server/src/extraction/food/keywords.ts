import { parseKeywordList } from '../text/keywordList';

export const FOOD_NAMES = parseKeywordList(`
  milk, cream, yogurt, yoghurt, cheese, cheddar, butter, eggs, bread, loaf, bagels, rolls, tortillas, wraps, muffins, cake,
  biscuits, cookies, crackers, chips, crisps, cereal, oats, granola, flour, rice, pasta, spaghetti, noodles, soup, sauce,
  ketchup, mayonnaise, mustard, dressing, salsa, hummus, houmous, jam, honey, chocolate, candy, nuts, almonds, peanuts,
  beans, chicken, beef, pork, lamb, turkey, ham, bacon, sausages, mince, steak, salmon, tuna, fish, prawns, shrimp, tofu,
  salad, spinach, tomatoes, strawberries, blueberries, fruit, juice, water, soda, cola, beer, coffee, tea, oil, pizza,
  sandwich, pie, masala, paneer, snack,
  牛奶, 鲜奶, 酸奶, 鲜乳, 发酵乳, 奶粉, 奶酪, 豆浆, 豆腐, 鸡蛋, 面包, 麵包, 吐司, 蛋糕, 饼干, 月饼, 薯片, 脆片, 坚果, 瓜子, 巧克力, 糖果, 方便面,
  挂面, 牛肉, 猪肉, 鸡肉, 火腿, 香肠, 水饺, 汤圆, 罐头, 大米, 面粉, 酱油, 生抽, 陈醋, 辣椒酱, 花生油, 蜂蜜, 果汁, 饮料, 矿泉水, 啤酒, 绿茶,
  红茶, 咖啡, 燕麦, 三明治, 猫粮, 狗粮
`);

/** Packaging small print: evidence of food, and never its name. */
export const PACKAGING_KEYWORDS = parseKeywordList(`
  ingredients, nutrition, nutritional, calories, kcal, serving, servings, energy, protein, fat, sugars, sodium,
  carbohydrate, refrigerated, refrigerate, keep frozen, keep cool, freezing, once opened, after opening, net wt, net weight,
  pasteurized, pasteurised, allergy, allergens, organic, flavor, flavour, fssai, recycle, grade a, shake well, safety button,
  配料, 营养成分, 净含量, 贮存, 储存, 冷藏, 冷冻, 食品, 食用, 能量, 蛋白质, 口味, 产地, 保质期, 保存期限, 赏味, 品名
`);
