- headword: Autorité de la concurrence
  domain: business
  minLevel: 4
  plain: Organisme indépendant qui punit les entreprises qui s'entendent sur les prix et examine les grands rachats de sociétés.
  licence: Institution administrative indépendante, créée en 2008, qui sanctionne ententes et abus de domination, contrôle les concentrations et rend des avis. Ses sanctions relèvent de la cour d'appel de Paris.
  articles: [com L461-1]
  contrasts: [Autorité des marchés financiers]
  related: [autorité administrative indépendante, entente]
- headword: marché pertinent
  domain: business
  minLevel: 6
  plain: Ensemble des produits que les clients jugent interchangeables dans une zone, et qui sert à mesurer la puissance d'une entreprise.
  licence: Lieu de rencontre de l'offre et de la demande de produits substituables dans une zone géographique donnée. Sa délimitation précède l'appréciation d'une position dominante ou d'une concentration.
  synonyms: [marché en cause]
  related: [abus de position dominante]
- headword: contrôle des concentrations
  domain: business
  minLevel: 5
  plain: Examen des grands rachats et fusions d'entreprises avant leur réalisation, pour éviter qu'un groupe devienne trop puissant.
  licence: Examen préalable des fusions et prises de pouvoir sur des entreprises dépassant certains seuils de chiffre d'affaires. L'opération notifiée est autorisée, éventuellement sous engagements, ou interdite.
  articles: [com L430-1]
  related: [Autorité de la concurrence, fusion]
- headword: procédure de clémence
  domain: business
  minLevel: 6
  plain: Dispositif qui réduit ou supprime l'amende d'une entreprise qui dénonce un accord secret auquel elle a participé.
  licence: Mécanisme accordant une exonération totale ou partielle de sanction au membre d'une entente qui la révèle et contribue à l'établir. L'avantage dépend de son rang d'arrivée.
  articles: [com L464-2]
  related: [entente]
- headword: exemption par catégorie
  domain: business
  minLevel: 6
  plain: Autorisation générale donnée à certains types d'accords entre entreprises, parce que leurs avantages dépassent leurs inconvénients pour la concurrence.
  licence: Soustraction par règlement d'un type d'accords à l'interdiction des ententes, généralement sous un plafond de parts de marché et en l'absence de restrictions caractérisées.
  articles: [tfue 101]
  related: [entente]
- headword: infrastructure essentielle
  domain: business
  minLevel: 6
  plain: Équipement impossible à reproduire, comme un réseau ferré, que son propriétaire doit laisser utiliser par ses concurrents.
  licence: Ressource indispensable à l'exercice d'une activité et non reproductible à des conditions raisonnables. Son détenteur dominant commet un abus s'il en refuse l'accès sans justification.
  synonyms: [facilité essentielle]
  related: [abus de position dominante]
- headword: vente liée
  domain: business
  minLevel: 5
  plain: Pratique qui oblige le client à prendre un second produit pour obtenir celui qu'il veut.
  licence: Pratique subordonnant la fourniture d'un produit à l'achat d'un autre. Elle est illicite lorsqu'elle constitue une pratique commerciale déloyale ou un abus de domination.
  related: [abus de position dominante]
- headword: prix prédateur
  domain: business
  minLevel: 6
  plain: Tarif volontairement très bas par lequel une entreprise puissante accepte de perdre de l'argent pour éliminer ses rivaux.
  licence: Tarif inférieur aux coûts, pratiqué par une entreprise dominante pour évincer un concurrent. Sous la moyenne des coûts variables, l'abus est présumé (CJCE, Akzo, 1991).
  related: [abus de position dominante, revente à perte]
- headword: pratique restrictive de concurrence
  domain: business
  minLevel: 6
  plain: Comportement abusif d'une entreprise envers un fournisseur ou un client professionnel, interdit même s'il ne perturbe pas le marché.
  licence: Comportement entre professionnels sanctionné indépendamment de son effet sur le marché, tel l'avantage sans contrepartie, le déséquilibre significatif ou la rupture brutale. Le ministre de l'Économie peut agir.
  articles: [com L442-1]
  contrasts: [entente]
  related: [rupture brutale des relations commerciales, revente à perte]
- headword: rupture brutale des relations commerciales
  domain: business
  minLevel: 5
  plain: Fait de cesser de travailler avec un partenaire d'affaires habituel sans le prévenir assez longtemps à l'avance.
  licence: Cessation, même partielle, d'un courant d'affaires établi sans préavis écrit suffisant au regard notamment de son ancienneté. Seul le préjudice né du défaut de préavis est réparé.
  articles: [com L442-1]
  related: [pratique restrictive de concurrence]
- headword: revente à perte
  domain: business
  minLevel: 5
  plain: Fait, en principe interdit, pour un commerçant de céder un produit moins cher qu'il ne l'a acheté.
  licence: Délit du commerçant qui écoule un produit en l'état au-dessous de son prix d'achat effectif. Des exceptions visent notamment les soldes et les denrées menacées d'altération rapide.
  articles: [com L442-5]
  related: [pratique restrictive de concurrence, prix prédateur]
- headword: parasitisme
  domain: business
  minLevel: 5
  plain: Fait de profiter, sans rien dépenser, des efforts ou de la réputation d'une autre entreprise.
  licence: Faute consistant à se placer dans le sillage d'un opérateur pour tirer indûment profit de ses investissements, de son savoir-faire ou de sa notoriété. Aucun risque de confusion n'est exigé.
  articles: [civ 1240]
  contrasts: [dénigrement]
  related: [concurrence déloyale]
- headword: dénigrement
  domain: business
  minLevel: 5
  plain: Fait de dire publiquement du mal des produits ou des services d'une entreprise pour en détourner les clients.
  licence: Faute consistant à jeter publiquement le discrédit sur les produits ou services d'un opérateur, même par une information exacte. Une critique mesurée, étayée et d'intérêt général y échappe.
  articles: [civ 1240]
  contrasts: [parasitisme]
  related: [concurrence déloyale, diffamation]
- headword: secret des affaires
  domain: business
  minLevel: 5
  plain: Protection des informations qu'une entreprise garde cachées parce qu'elles ont de la valeur, comme une recette ou une stratégie.
  licence: Protection d'une information peu accessible, qui tire une valeur commerciale de sa confidentialité et fait l'objet de précautions raisonnables. Elle cède notamment devant la liberté d'informer et le droit d'alerte.
  articles: [com L151-1]
  related: [savoir-faire]
- headword: publicité comparative
  domain: business
  minLevel: 4
  plain: Annonce dans laquelle une entreprise mesure ses produits ou ses prix à ceux d'un concurrent reconnaissable.
  licence: Message promotionnel identifiant un concurrent ou ses produits. Il n'est licite que s'il confronte objectivement des caractéristiques vérifiables de biens répondant aux mêmes besoins, sans tromper ni dénigrer.
  articles: [conso L122-1]
  related: [dénigrement]
