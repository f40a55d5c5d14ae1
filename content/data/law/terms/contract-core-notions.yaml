- headword: acceptation
  domain: contract
  minLevel: 4
  plain: Oui donné à une offre, sans rien y changer, et qui suffit à former le contrat.
  licence: Accord pur et simple du destinataire d'une offre. Une réponse qui en modifie les termes n'est qu'une offre nouvelle.
  master: Agrément d'une offre, qui forme le contrat au moment où il parvient à l'offrant. Le silence n'en tient pas lieu, sauf si la loi, les usages, les relations d'affaires ou des circonstances particulières lui donnent ce sens.
  articles: [civ 1118, civ 1120, civ 1121]
  contrasts: [offre]
  related: [consentement, théorie de la réception]
- headword: liberté contractuelle
  domain: contract
  minLevel: 4
  plain: Droit de s'engager ou non, avec qui l'on veut et aux conditions que l'on choisit.
  licence: Principe laissant à chacun la décision de s'engager, le choix de son partenaire et la fixation des termes de l'accord, sous réserve de l'ordre public.
  master: Faculté de décider du principe, du partenaire, de la teneur et de la forme d'un engagement. Le Conseil constitutionnel la rattache à l'article 4 de la Déclaration de 1789 et n'admet que des restrictions justifiées et proportionnées.
  articles: [civ 1102]
  related: [autonomie de la volonté, ordre public]
- headword: consensualisme
  domain: contract
  minLevel: 5
  plain: Idée qu'un simple accord, même oral, suffit pour être engagé, sans papier ni cérémonie.
  licence: Principe selon lequel la rencontre des volontés forme à elle seule le contrat, sans qu'aucune forme conditionne sa validité.
  master: Principe d'indifférence de la forme pour la validité du contrat, codifié en 2016. Les contrats solennels et réels y dérogent ; les exigences de preuve et de publicité l'atténuent seulement, car leur méconnaissance laisse l'acte valable.
  articles: [civ 1172, civ 1173]
  contrasts: [formalisme]
  related: [contrat consensuel, solus consensus obligat]
- headword: vice du consentement
  domain: contract
  minLevel: 4
  plain: Erreur, tromperie ou pression qui fausse l'accord d'une personne et permet de faire annuler son engagement.
  licence: Altération de la volonté d'une partie par l'erreur, le dol ou la violence. Elle ouvre la nullité relative lorsqu'elle a été déterminante.
  master: Défaut privant la volonté de sa lucidité ou de sa liberté. Son influence déterminante s'apprécie concrètement. Le délai de cinq ans pour agir court de la découverte de l'erreur ou du dol, ou de la fin de la violence.
  articles: [civ 1130, civ 1131, civ 1144]
  related: [erreur, dol, violence]
- headword: contrat synallagmatique
  domain: contract
  minLevel: 5
  plain: Accord où chacun doit quelque chose à l'autre, comme le vendeur qui livre et l'acheteur qui paie.
  licence: Convention faisant naître des obligations réciproques, chaque partie étant à la fois créancière et débitrice. La vente et le bail en sont les modèles.
  master: Convention aux obligations réciproques et interdépendantes, ce qui explique l'exception d'inexécution, la résolution et la théorie des risques. L'acte sous signature privée qui la constate doit, pour faire preuve, compter un original par intérêt distinct.
  articles: [civ 1106, civ 1375]
  contrasts: [contrat unilatéral]
  related: [contrat, exception d'inexécution]
- headword: contrat d'adhésion
  domain: contract
  minLevel: 4
  plain: Accord à prendre ou à laisser, rédigé d'avance par une seule partie, comme un abonnement téléphonique.
  licence: Convention dont une série de clauses, préparées par une seule partie, est soustraite à la négociation. Dans le doute, elle s'interprète contre celui qui l'a proposée.
  master: Convention caractérisée par un bloc de stipulations imposées. Nommée par Saleilles, la catégorie entre au Code civil en 2016 ; depuis 2018, le contrôle du déséquilibre significatif n'y vise que les clauses non négociables fixées d'avance.
  articles: [civ 1110, civ 1171, civ 1190]
  contrasts: [contrat de gré à gré]
  related: [contrat, déséquilibre significatif]
- headword: violence
  domain: contract
  minLevel: 4
  plain: Pression ou menace qui force quelqu'un à signer un contrat parce qu'il a peur.
  licence: Vice du consentement tenant à une contrainte qui fait redouter un mal considérable pour soi, ses biens ou ses proches. La nullité relative le sanctionne.
  master: Vice qui atteint la liberté du consentement, même lorsque la pression vient d'un tiers. Menacer d'une voie de droit n'en relève qu'en cas d'abus. Depuis 2016, s'y rattache l'exploitation d'un état de dépendance procurant un avantage manifestement excessif.
  articles: [civ 1140, civ 1142, civ 1143]
  contrasts: [dol]
  related: [vice du consentement, abus de dépendance]
- headword: nullité absolue
  domain: contract
  minLevel: 5
  plain: Annulation d'un contrat contraire à l'intérêt de tous, que toute personne concernée peut demander.
  licence: Sanction de la violation d'une condition de validité protégeant l'intérêt général. Tout intéressé et le ministère public peuvent l'invoquer ; la confirmation est exclue.
  master: Anéantissement d'un acte qui heurte une règle d'intérêt général, critère issu de la théorie moderne des nullités. L'action, largement ouverte, se prescrit par cinq ans depuis 2008. Faute de pouvoir confirmer l'acte, les parties doivent le refaire.
  articles: [civ 1179, civ 1180]
  contrasts: [nullité relative]
  related: [nullité, ordre public de direction]
- headword: clause pénale
  domain: contract
  minLevel: 5
  plain: Passage d'un contrat fixant d'avance la somme à payer par celui qui ne tiendra pas son engagement.
  licence: Stipulation évaluant forfaitairement les dommages et intérêts dus en cas d'inexécution. Le juge peut réviser un montant manifestement excessif ou dérisoire.
  master: Forfait à la fois indemnitaire et comminatoire, dû sans preuve d'un préjudice. Le pouvoir de révision du juge, ouvert en 1975, est d'ordre public et s'exerce même d'office. Il ne s'étend pas au dédit, prix d'une faculté de se désengager.
  articles: [civ 1231-5]
  contrasts: [faculté de dédit]
  related: [clause, inexécution]
- headword: nullité relative
  domain: contract
  minLevel: 5
  plain: Annulation d'un contrat réservée à la personne que la règle voulait protéger, comme la victime d'une tromperie.
  licence: Sanction d'un vice de formation qui ne lèse qu'un intérêt privé. L'action appartient à la partie protégée, libre d'y renoncer en confirmant l'acte.
  master: Anéantissement d'un acte à la seule demande de celui que la règle méconnue protège. Le critère tient au but de la règle plutôt qu'à la gravité du vice, selon la théorie de Japiot et Gaudemet consacrée en 2016.
  articles: [civ 1179, civ 1181]
  contrasts: [nullité absolue]
  related: [nullité, confirmation]
- headword: caducité
  domain: contract
  minLevel: 5
  plain: Fin d'un acte valable au départ, parce qu'un élément indispensable a disparu par la suite.
  licence: Extinction d'un acte régulièrement formé qui perd ensuite l'un de ses éléments essentiels. Elle peut entraîner des restitutions entre les parties.
  master: Inefficacité frappant un acte valable privé après coup d'un élément essentiel. Dans un ensemble interdépendant, la disparition d'un contrat emporte celle des autres, à condition que la partie à qui on l'oppose ait connu l'opération globale en s'engageant.
  otherSenses: [{ domain: procedure, text: "Sanction qui prive d'effet un acte de procédure valable, faute d'une diligence accomplie ensuite dans le délai requis." }]
  articles: [civ 1186, civ 1187]
  contrasts: [nullité]
  related: [ensemble contractuel, restitution]
- headword: clause abusive
  domain: contract
  minLevel: 4
  plain: Passage d'un contrat qui avantage trop le professionnel face à son client, et que le juge écarte.
  licence: Stipulation qui déséquilibre significativement les droits et obligations des parties aux dépens du consommateur. Elle est réputée non écrite, le reste du contrat subsistant si possible.
  master: Stipulation source d'un déséquilibre significatif, que le juge relève d'office en droit de la consommation. Une liste noire et une liste grise posent des présomptions. L'objet principal et l'adéquation du prix échappent au contrôle s'ils sont clairement exprimés.
  articles: [conso L212-1, civ 1171]
  related: [déséquilibre significatif, clause réputée non écrite, clause]
- headword: lésion
  domain: contract
  minLevel: 5
  plain: Perte subie quand, dès la signature, on reçoit beaucoup moins que ce que l'on donne.
  licence: Préjudice né d'une inégalité de valeur entre les prestations dès la conclusion du contrat. Seuls les cas prévus par la loi sont sanctionnés.
  master: Déséquilibre économique originel, en principe sans effet sur la validité. Par exception sont protégés le vendeur d'immeuble perdant plus des sept douzièmes, le copartageant perdant plus du quart, ainsi que le mineur et le majeur protégé pour certains actes.
  articles: [civ 1168, civ 1674, civ 889]
  contrasts: [imprévision]
  related: [rescision, action en complément de part]
- headword: réticence dolosive
  domain: contract
  minLevel: 5
  plain: Fait de taire exprès une information importante pour pousser l'autre à signer un contrat.
  licence: Silence gardé à dessein sur un fait que l'on sait décisif pour le consentement de l'autre partie. Il expose à l'annulation et à des dommages et intérêts.
  master: Dol par silence, qui exige l'intention de tromper et rend toujours excusable l'erreur provoquée. Depuis 2018, taire son estimation de la valeur de la prestation en est exclu, dans la ligne de l'arrêt Baldus de 2000.
  articles: [civ 1137, civ 1139]
  related: [dol, obligation précontractuelle d'information]
- headword: obligation de moyens
  domain: contract
  minLevel: 4
  plain: Devoir de faire de son mieux sans promettre de réussir, comme le médecin qui soigne.
  licence: Engagement d'agir avec prudence et diligence en vue d'un but qui n'est pas garanti. Le créancier doit prouver la faute du débiteur.
  master: Engagement de simple diligence, selon la distinction systématisée par Demogue et non reprise dans les textes de 2016. Les juges le retiennent lorsque le succès est aléatoire ou que le créancier joue un rôle actif, lui laissant la preuve de la faute.
  articles: [civ 1231-1]
  contrasts: [obligation de résultat]
  related: [obligation, responsabilité contractuelle]
- headword: mise en demeure
  domain: contract
  minLevel: 4
  plain: Avertissement officiel, souvent par lettre recommandée, qui exige de quelqu'un qu'il fasse ce qu'il doit.
  licence: Interpellation formelle par laquelle le créancier réclame l'exécution au débiteur. Elle fait courir les intérêts moratoires et précède la plupart des sanctions.
  master: Acte constatant le retard du débiteur et le pressant d'exécuter. Préalable ordinaire à l'exécution forcée et à la résolution non judiciaire, il reporte sur lui les risques de la chose. Depuis 2016, le créancier qui refuse le paiement peut aussi en recevoir un.
  articles: [civ 1344, civ 1344-1, civ 1345]
  related: [sommation de payer, intérêts moratoires]
- headword: obligation de résultat
  domain: contract
  minLevel: 4
  plain: Devoir d'atteindre exactement le but promis, comme le transporteur qui doit livrer le colis intact.
  licence: Engagement de procurer un effet déterminé, dont la seule absence engage la responsabilité du débiteur. Celui-ci ne se libère qu'en prouvant une cause étrangère.
  master: Engagement dont l'échec suffit à établir l'inexécution, sans que la preuve d'une conduite diligente exonère. Les juges le déduisent de l'absence d'aléa et de la passivité du créancier. Il se distingue de l'obligation de garantie, qui couvre jusqu'à la force majeure.
  articles: [civ 1231-1]
  contrasts: [obligation de moyens]
  related: [obligation, force majeure]
- headword: exception d'inexécution
  domain: contract
  minLevel: 5
  plain: Droit de ne pas faire sa part d'un contrat tant que l'autre ne fait pas la sienne.
  licence: Moyen de défense permettant à une partie de suspendre sa prestation face à un manquement suffisamment grave de l'autre. Le contrat demeure en vigueur.
  master: Suspension unilatérale et provisoire d'une prestation, exercée sans juge ni mise en demeure, aux risques de son auteur. Depuis 2016, elle peut être préventive lorsqu'une défaillance grave à l'échéance est manifeste, à charge de la notifier rapidement.
  articles: [civ 1219, civ 1220]
  related: [contrat synallagmatique, inexécution]
- headword: condition suspensive
  domain: contract
  minLevel: 5
  plain: Événement incertain qui doit arriver pour qu'un engagement prenne effet, comme l'obtention d'un prêt avant un achat.
  licence: Événement futur et incertain dont la réalisation rend l'obligation pure et simple. S'il ne survient pas, celle-ci est censée n'avoir jamais existé.
  master: Modalité subordonnant la pleine efficacité d'une obligation à un événement incertain. Depuis 2016, son accomplissement ne rétroagit plus, sauf stipulation contraire. Elle est tenue pour réalisée lorsque la partie qui y avait intérêt en a empêché la survenance.
  articles: [civ 1304, civ 1304-3, civ 1304-6]
  contrasts: [condition résolutoire, terme suspensif]
  related: [condition potestative]
- headword: exécution forcée en nature
  domain: contract
  minLevel: 5
  plain: Fait de contraindre quelqu'un à fournir exactement ce qu'il a promis, plutôt qu'un dédommagement.
  licence: Sanction par laquelle le créancier contraint le débiteur à fournir la prestation même qui était convenue. Elle suppose une mise en demeure.
  master: Droit d'obtenir la prestation promise elle-même, érigé en principe en 2016. Il cède devant l'impossibilité ou un coût manifestement disproportionné pour le débiteur de bonne foi. Le créancier peut aussi recourir à un tiers aux frais du défaillant.
  articles: [civ 1221, civ 1222]
  related: [inexécution, astreinte, force obligatoire]
- headword: action paulienne
  domain: contract
  minLevel: 5
  plain: Recours contre une personne qui se débarrasse de ses biens pour ne pas payer ses dettes.
  licence: Recours exercé par un créancier en son propre nom pour se rendre inopposable un acte frauduleux de son débiteur. Il ne profite qu'au demandeur.
  master: Voie d'inopposabilité contre l'appauvrissement frauduleux du débiteur. Elle suppose normalement une créance antérieure, certaine en son principe, et la conscience du tort causé. La connaissance de la fraude par le tiers n'est exigée que pour les actes à titre onéreux.
  articles: [civ 1341-2]
  contrasts: [action oblique]
  related: [droit de gage général, inopposabilité]
- headword: compensation
  domain: contract
  minLevel: 5
  plain: Effacement de deux dettes entre personnes qui se doivent mutuellement de l'argent, seule la différence restant à payer.
  licence: Mode d'extinction de deux dettes réciproques à hauteur de la plus faible. Elle peut être légale, judiciaire ou conventionnelle selon sa source.
  master: Extinction croisée de dettes, qui sert de paiement abrégé et de garantie. Sous sa forme légale, elle doit être invoquée et suppose des obligations fongibles, certaines, liquides et exigibles ; la connexité dispense des deux dernières qualités devant le juge.
  articles: [civ 1347, civ 1347-1, civ 1348-1]
  contrasts: [confusion]
  related: [dettes connexes, paiement]
- headword: cession de créance
  domain: contract
  minLevel: 5
  plain: Fait de vendre ou de donner à quelqu'un son droit d'être payé par une autre personne.
  licence: Contrat transférant à un tiers le droit que l'on détient contre un débiteur, avec ses accessoires. Un écrit est requis à peine de nullité.
  master: Transfert conventionnel d'un droit personnel, en principe sans l'accord du débiteur. Depuis 2016, il est opposable aux tiers dès la date de l'acte, et au débiteur par notification ou prise d'acte. Celui-ci conserve les exceptions inhérentes à la dette.
  articles: [civ 1321, civ 1322, civ 1324]
  contrasts: [cession de dette]
  related: [cédant, cessionnaire, subrogation]
- headword: novation
  domain: contract
  minLevel: 5
  plain: Accord qui fait disparaître une dette en la remplaçant par une autre, différente de la première.
  licence: Contrat qui éteint une obligation en en créant une autre à sa place, par changement d'objet, de débiteur ou de créancier.
  master: Substitution d'une obligation à une autre, dont l'intention ne se présume pas. Extinctive et non translative, elle fait tomber les accessoires de la dette primitive ; les sûretés ne sont maintenues qu'avec l'accord des tiers garants.
  articles: [civ 1329, civ 1330, civ 1334]
  contrasts: [cession de créance]
  related: [délégation, novatio non praesumitur]
- headword: stipulation pour autrui
  domain: contract
  minLevel: 5
  plain: Accord entre deux personnes qui donne un droit à une troisième, comme dans une assurance vie.
  licence: Opération par laquelle un contractant obtient de l'autre un engagement envers un tiers bénéficiaire, aussitôt titulaire d'un droit direct contre le promettant.
  master: Mécanisme créant au profit d'un tiers un droit qui ne transite pas par le patrimoine du stipulant, par dérogation à l'effet relatif. L'acceptation du bénéficiaire ne fait pas naître ce droit, mais le rend irrévocable.
  articles: [civ 1205, civ 1206]
  contrasts: [porte-fort]
  related: [effet relatif, assurance vie]
- headword: paiement
  domain: contract
  minLevel: 3
  plain: Fait de fournir ce que l'on doit, que ce soit de l'argent, une chose ou un service.
  licence: Exécution volontaire d'une obligation, quel qu'en soit l'objet. Elle libère le débiteur et éteint la dette, sauf subrogation d'un tiers.
  master: Accomplissement spontané de la prestation due, monétaire ou non. Il peut émaner d'un tiers et se prouve par tout moyen depuis la consécration de cette règle en 2016. Le créancier peut le refuser s'il est partiel.
  articles: [civ 1342, civ 1342-4, civ 1342-8]
  related: [solvens, accipiens, quittance]
- headword: subrogation
  domain: contract
  minLevel: 5
  plain: Fait, pour celui qui règle la dette d'un autre, de prendre la place du créancier pour se faire rembourser.
  licence: Transmission d'une créance et de ses accessoires à celui qui l'a payée, dans la limite de son versement. Elle est légale ou conventionnelle.
  master: Transfert de créance attaché à un paiement, qui exclut toute spéculation à la différence de la cession. Depuis 2016, il joue de plein droit pour quiconque paie avec un intérêt légitime une dette dont la charge définitive pèse sur autrui.
  articles: [civ 1346, civ 1346-4]
  related: [paiement, cession de créance, subrogation réelle]
- headword: paiement de l'indu
  domain: contract
  minLevel: 5
  plain: Versement d'une somme que l'on ne devait pas, et que celui qui l'a reçue doit rendre.
  licence: Quasi-contrat né d'un versement fait sans dette correspondante, qui oblige celui qui l'a reçu à restituer. L'obligation naturelle volontairement acquittée y échappe.
  master: Quasi-contrat fondant la restitution de ce qui a été versé à tort. Si la dette n'existe pas, aucune erreur n'est à prouver ; celui qui a réglé la dette d'autrui doit en revanche établir son erreur ou la contrainte.
  articles: [civ 1302, civ 1302-1, civ 1302-2]
  related: [quasi-contrat, restitution, enrichissement injustifié]
- headword: solidarité
  domain: contract
  minLevel: 5
  plain: Lien entre plusieurs personnes qui fait que chacune peut devoir, ou réclamer, la totalité d'une même somme.
  licence: Modalité qui empêche la division d'une obligation entre plusieurs créanciers ou plusieurs débiteurs. Elle résulte de la loi ou du contrat et ne se présume pas.
  master: Modalité d'une obligation plurale combinant unité d'objet et pluralité de liens. Chaque débiteur oppose les exceptions communes et les siennes, non celles qui sont propres aux autres. Un usage la présume entre codébiteurs en matière commerciale.
  articles: [civ 1310, civ 1313, civ 1315]
  related: [solidarité active, solidarité passive, obligation in solidum]
- headword: pourparlers
  domain: contract
  minLevel: 4
  plain: Discussions menées avant un contrat pour voir si l'on peut se mettre d'accord.
  licence: Phase de négociation précédant l'éventuelle conclusion d'un contrat. Chacun peut l'engager et la rompre librement, à condition d'agir de bonne foi.
  master: Négociations précontractuelles, dont la rupture fautive engage la responsabilité extracontractuelle. Selon l'arrêt Manoukian de 2003, depuis codifié, la réparation couvre les frais exposés, mais ni les gains attendus du contrat ni la chance de les obtenir.
  articles: [civ 1112]
  related: [bonne foi, avant-contrat]
- headword: quasi-contrat
  domain: contract
  minLevel: 5
  plain: Situation où la loi oblige à rembourser ou indemniser quelqu'un, sans accord passé ni faute commise.
  licence: Fait volontaire et licite auquel la loi attache des obligations en dehors de tout accord, afin de corriger un avantage reçu sans droit.
  master: Source d'obligations regroupant gestion d'affaires, paiement de l'indu et enrichissement injustifié. La liste reste ouverte ; en 2002, une chambre mixte y a rattaché l'annonce d'un gain publicitaire qui ne met pas l'aléa en évidence.
  articles: [civ 1300]
  related: [gestion d'affaires, paiement de l'indu, enrichissement injustifié]
- headword: obligation précontractuelle d'information
  domain: contract
  minLevel: 5
  plain: Devoir de dire à l'autre, avant de signer, ce que l'on sait de décisif pour son choix.
  licence: Devoir de révéler à son futur cocontractant un fait déterminant pour son consentement et qu'il ignore légitimement. L'estimation de la valeur de la prestation en est exclue.
  master: Devoir de renseigner son partenaire avant la conclusion, généralisé en 2016 et d'ordre public. Le manquement engage la responsabilité, mais n'entraîne l'annulation que s'il a vicié le consentement. Celui qui devait le renseignement doit prouver l'avoir fourni.
  articles: [civ 1112-1]
  related: [réticence dolosive, devoir de conseil]
- headword: contrat d'assurance
  domain: contract
  minLevel: 3
  plain: Accord par lequel on paie régulièrement une compagnie pour qu'elle verse de l'argent si un malheur arrive.
  licence: Convention par laquelle une entreprise promet, contre une prime, une prestation en cas de réalisation d'un risque. Elle se prouve par écrit.
  master: Convention aléatoire et consensuelle de couverture d'un risque, fondée sur la mutualisation. La fausse déclaration intentionnelle qui fausse l'appréciation du risque l'annule. Les actions qui en dérivent se prescrivent en principe par deux ans.
  related: [contrat aléatoire, police d'assurance, sinistre]
- headword: gestion d'affaires
  domain: contract
  minLevel: 5
  plain: Fait de s'occuper spontanément des intérêts de quelqu'un, par exemple en faisant réparer le toit d'un voisin absent.
  licence: Quasi-contrat né de l'intervention spontanée et utile d'une personne dans l'intérêt d'une autre, qui l'ignore ou ne s'y oppose pas.
  master: Immixtion volontaire et utile dans les intérêts d'autrui, soumise aux devoirs du mandat. Le maître rembourse les dépenses et répare les dommages subis, sans devoir de rémunération. L'intérêt personnel du gérant n'écarte pas la qualification.
  articles: [civ 1301, civ 1301-2, civ 1301-4]
  contrasts: [mandat]
  related: [quasi-contrat]
- headword: mandat
  domain: contract
  minLevel: 4
  plain: Accord par lequel on charge quelqu'un d'agir en son nom, par exemple pour vendre sa maison.
  licence: Contrat par lequel une personne confie à une autre le pouvoir d'accomplir des actes juridiques en son nom et pour son compte.
  master: Contrat de représentation, gratuit sauf convention contraire et en principe librement révocable. Conçu en termes généraux, il ne couvre que les actes d'administration. Son objet, des actes juridiques, le sépare du contrat d'entreprise.
  otherSenses: [{ domain: constitutional, text: "Fonction confiée à un élu par les électeurs pour une durée déterminée." }, { domain: procedure, text: "Ordre d'un magistrat tendant à rechercher, faire comparaître, arrêter ou détenir une personne." }]
  articles: [civ 1984, civ 1988, civ 2004]
  related: [représentation, mandant, mandataire]
- headword: pacte de préférence
  domain: contract
  minLevel: 5
  plain: Promesse de s'adresser d'abord à une certaine personne si l'on décide un jour de vendre.
  licence: Avant-contrat donnant à son bénéficiaire une priorité pour le cas où le promettant se déciderait à conclure. Il n'oblige pas à contracter.
  master: Avant-contrat de priorité dont la violation ouvre réparation. L'annulation ou la substitution au tiers exige que celui-ci ait connu l'accord et l'intention du bénéficiaire de s'en prévaloir, double preuve posée en chambre mixte en 2006, puis codifiée.
  articles: [civ 1123]
  related: [avant-contrat, action interrogatoire]
- headword: garantie des vices cachés
  domain: contract
  minLevel: 4
  plain: Protection de l'acheteur qui découvre un défaut grave, déjà présent mais invisible au moment de la vente.
  licence: Obligation pour le vendeur de répondre des défauts non apparents, antérieurs à la vente, qui compromettent l'usage de la chose. L'acheteur agit dans les deux ans de leur découverte.
  master: Obligation légale couvrant les défauts occultes de la chose vendue, avec option entre restitution et réduction du prix. Le vendeur professionnel, irréfragablement présumé les connaître, répare en outre tous les dommages. L'action se transmet au sous-acquéreur.
  articles: [civ 1641, civ 1644, civ 1648]
  contrasts: [garantie d'éviction]
  related: [action rédhibitoire, action estimatoire, garantie légale de conformité]
- headword: action oblique
  domain: contract
  minLevel: 5
  plain: Recours permettant de réclamer, à la place de son débiteur négligent, ce que d'autres lui doivent.
  licence: Exercice par un créancier des droits patrimoniaux que son débiteur néglige, pour le compte de celui-ci. Les droits strictement attachés à la personne en sont exclus.
  master: Pouvoir de suppléer la carence du débiteur lorsqu'elle compromet le recouvrement. Le produit rejoint son patrimoine et profite à tous ses créanciers, sans priorité pour le demandeur ; le tiers conserve les exceptions qu'il avait contre le débiteur.
  articles: [civ 1341-1]
  contrasts: [action paulienne, action directe]
  related: [droit de gage général]
- headword: transaction
  domain: contract
  minLevel: 5
  plain: Arrangement où chacun cède un peu pour mettre fin à une dispute ou éviter un procès.
  licence: Contrat réglant un litige né ou à naître au moyen de concessions réciproques. Il interdit aux parties d'agir en justice sur le même objet.
  master: Accord extinctif d'un différend, subordonné à des concessions réciproques qui peuvent être inégales mais non dérisoires. Depuis 2016, le code ne lui prête plus l'autorité de la chose jugée, tout en maintenant la fin de non-recevoir. L'homologation le rend exécutoire.
  articles: [civ 2044, civ 2052]
  related: [contrat, homologation]
- headword: consommateur
  domain: contract
  minLevel: 3
  plain: Particulier qui achète un produit ou un service pour sa vie privée, et non pour son métier.
  licence: Personne physique qui contracte dans un but étranger à son activité professionnelle. Un code spécial la protège face au professionnel.
  master: Personne physique agissant hors de toute finalité professionnelle, selon la définition introduite par la loi Hamon de 2014. Le critère tient au but de l'acte, non à la compétence de l'intéressé. Une personne morale ne peut être que non-professionnel.
  contrasts: [non-professionnel]
  related: [clause abusive, délai de rétractation]
