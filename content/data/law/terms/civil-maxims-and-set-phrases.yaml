- headword: dura lex, sed lex
  kind: maxim
  domain: civil
  minLevel: 4
  plain: Même quand une règle paraît sévère, il faut lui obéir.
  licence: La loi est rigoureuse, mais elle reste la loi. Le juge ne peut l'écarter au seul motif que son application lui paraît inéquitable.
  related: [équité]
- headword: honeste vivere
  kind: maxim
  domain: civil
  minLevel: 7
  plain: Chacun doit mener une vie droite et se conduire de façon honorable.
  licence: Se conduire avec probité. Tel est le premier des trois préceptes du droit selon Ulpien, qui rattache ainsi le droit à la morale.
  related: [alterum non laedere, suum cuique tribuere]
- headword: alterum non laedere
  kind: maxim
  domain: civil
  minLevel: 6
  plain: Chacun doit se conduire de façon à ne pas faire de tort aux autres.
  licence: Ne pas nuire à autrui. Deuxième des trois préceptes du droit selon Ulpien, il est présenté comme le fondement de la responsabilité extracontractuelle.
  variants: [neminem laedere]
  related: [responsabilité extracontractuelle, honeste vivere]
- headword: suum cuique tribuere
  kind: maxim
  domain: civil
  minLevel: 6
  plain: Être juste, c'est donner à chacun ce qui lui revient.
  licence: Attribuer à chacun son dû. Troisième précepte du droit selon Ulpien, il forme le cœur de la définition romaine de la justice.
  related: [justice, honeste vivere]
- headword: in toto pars continetur
  kind: maxim
  domain: civil
  minLevel: 7
  plain: Ce qui est décidé pour un ensemble vaut aussi pour chacun de ses éléments.
  licence: La partie est comprise dans le tout. La règle ou le droit qui porte sur un ensemble s'étend, sauf exception, à ses composantes.
  related: ["qui potest plus, potest minus"]
- headword: ubi societas, ibi jus
  kind: maxim
  domain: civil
  minLevel: 5
  plain: Dès que des êtres humains vivent ensemble, ils se donnent des règles.
  licence: Là où il y a une vie en groupe, il y a du droit. L'adage présente celui-ci comme un phénomène social nécessaire, qui ne dépend pas de l'existence d'un État.
  related: [pluralisme juridique]
- headword: specialia generalibus derogant
  kind: maxim
  domain: civil
  minLevel: 5
  plain: Quand une règle vise un cas précis, on l'applique plutôt que celle qui vaut pour tous les cas.
  licence: Les dispositions particulières l'emportent sur les dispositions communes. L'adage règle le conflit de deux textes incompatibles et de même valeur.
  articles: [civ 1105]
  variants: [lex specialis derogat legi generali]
  related: [generalia specialibus non derogant, droit commun]
- headword: generalia specialibus non derogant
  kind: maxim
  domain: civil
  minLevel: 5
  plain: Une règle valable pour tous, même récente, ne supprime pas celle qui était prévue pour un cas précis.
  licence: Les dispositions communes n'écartent pas les dispositions particulières. Une loi nouvelle de portée large n'abroge donc pas tacitement un texte spécial antérieur, sauf volonté contraire du législateur.
  related: [specialia generalibus derogant, abrogation]
- headword: lex posterior derogat priori
  kind: maxim
  domain: civil
  minLevel: 5
  plain: Entre deux textes de même rang qui se contredisent, on applique le plus récent.
  licence: La loi la plus récente l'emporte sur la plus ancienne. L'adage fonde l'abrogation tacite entre normes de même valeur et de même champ.
  contrasts: [lex superior derogat legi inferiori]
  related: [abrogation]
- headword: lex superior derogat legi inferiori
  kind: maxim
  domain: civil
  minLevel: 5
  plain: Entre deux textes qui se contredisent, on applique celui qui a le rang le plus élevé.
  licence: La norme de rang plus élevé l'emporte sur la norme subordonnée. Ce critère de résolution des antinomies prime ceux de la date et de la spécialité.
  contrasts: [lex posterior derogat priori]
  related: [hiérarchie des normes]
- headword: ubi lex non distinguit, nec nos distinguere debemus
  kind: maxim
  domain: civil
  minLevel: 5
  plain: Quand un texte ne fait pas de différence entre plusieurs cas, celui qui l'applique ne doit pas en inventer.
  licence: Il ne faut pas faire de différence là où la loi n'en fait pas. L'interprète ne peut restreindre un texte général en lui ajoutant une condition.
  variants: [ubi lex non distinguit]
  related: ["ubi lex voluit dixit, ubi noluit tacuit"]
- headword: exceptio est strictissimae interpretationis
  kind: maxim
  domain: civil
  minLevel: 5
  plain: Un texte qui s'écarte de la règle habituelle ne vaut que pour les cas qu'il prévoit.
  licence: Une disposition dérogatoire s'entend de la manière la plus étroite. Elle ne peut être étendue par analogie, et le doute ramène au principe.
  related: [dérogation, privilegia non sunt extendenda]
- headword: cessante ratione legis, cessat ipsa lex
  kind: maxim
  domain: civil
  minLevel: 6
  plain: Une règle ne doit plus s'appliquer là où ce qui la justifiait n'existe pas.
  licence: La loi s'arrête là où s'arrêtent ses motifs. L'adage permet d'exclure un cas visé par la lettre d'un texte mais étranger à son but ; il ne vaut pas abrogation.
  related: [ratio legis, interprétation téléologique]
- headword: interpretatio cessat in claris
  kind: maxim
  domain: civil
  minLevel: 6
  plain: Quand un texte est limpide, on l'applique sans lui chercher un autre sens.
  licence: Un texte dépourvu d'ambiguïté n'appelle aucune recherche de son sens. En matière contractuelle, le juge qui passe outre commet une dénaturation.
  articles: [civ 1192]
  variants: [in claris non fit interpretatio]
  related: [dénaturation]
- headword: fraus omnia corrumpit
  kind: maxim
  domain: civil
  minLevel: 5
  plain: Celui qui triche ne peut pas garder l'avantage obtenu, même s'il a respecté les règles en apparence.
  licence: La tromperie vicie tout. Ce principe général permet au juge de priver d'effet un acte régulier en lui-même, mais accompli pour éluder une règle ou les droits d'autrui.
  related: [fraude, fraude à la loi, malitiis non est indulgendum]
- headword: cuilibet licet juri pro se introducto renuntiare
  kind: maxim
  domain: civil
  minLevel: 7
  plain: Chacun est libre d'abandonner un avantage qui n'existe que pour lui.
  licence: Toute personne peut abdiquer un droit établi en sa faveur. Lorsque la protection est d'ordre public, elle ne le peut qu'une fois ce droit acquis.
  related: [renuntiatio non praesumitur]
- headword: error communis facit jus
  kind: maxim
  domain: civil
  minLevel: 5
  plain: Quand tout le monde s'est trompé de la même façon, ce que l'on croyait vrai peut produire ses effets.
  licence: La méprise partagée par tous crée le droit. L'adage fonde le maintien des actes passés de bonne foi avec un propriétaire ou un héritier apparent.
  related: [théorie de l'apparence]
- headword: infans conceptus pro nato habetur quoties de commodis ejus agitur
  kind: maxim
  domain: civil
  minLevel: 5
  plain: Un bébé encore dans le ventre de sa mère est traité comme déjà né lorsque cela l'avantage, par exemple pour hériter.
  licence: L'enfant à naître est réputé né chaque fois qu'il y va de son intérêt. Il peut ainsi hériter ou recevoir une libéralité, à condition de naître viable.
  articles: [civ 725, civ 906]
  variants: [infans conceptus]
  related: [viabilité, personnalité juridique]
- headword: contra non valentem agere non currit praescriptio
  kind: maxim
  domain: civil
  minLevel: 5
  plain: Le temps accordé pour saisir la justice ne s'écoule pas tant qu'on est empêché de le faire.
  licence: Le délai ne court pas contre celui qui est dans l'impossibilité d'agir. L'empêchement doit résulter de la loi, de la convention ou de la force majeure.
  articles: [civ 2234]
  variants: [contra non valentem]
  related: [suspension de la prescription, actioni non natae non praescribitur]
- headword: actioni non natae non praescribitur
  kind: maxim
  domain: civil
  minLevel: 6
  plain: Le temps accordé pour réclamer un droit ne commence pas avant que ce droit puisse être réclamé.
  licence: Un recours qui n'est pas encore né ne s'éteint pas par le temps. Pour une créance à terme ou conditionnelle, le délai attend l'échéance ou la réalisation de la condition.
  articles: [civ 2233]
  related: [prescription extinctive, contra non valentem agere non currit praescriptio]
- headword: nullum tempus occurrit regi
  kind: maxim
  domain: administrative
  minLevel: 7
  plain: Ancienne règle selon laquelle le souverain ne perd jamais ses droits, même après de longues années.
  licence: Aucun délai ne court contre le roi. Surtout connu en common law, l'adage trouve un écho français dans l'imprescriptibilité du domaine public.
  related: [imprescriptibilité, domaine public]
- headword: volenti non fit injuria
  kind: maxim
  domain: civil
  minLevel: 5
  plain: Celui qui a accepté ce qui lui arrive ne peut pas s'en plaindre ensuite.
  licence: On ne fait pas de tort à qui consent. Sa portée est limitée, car l'accord de la victime ne justifie pas en principe une infraction contre son intégrité corporelle.
  related: [acceptation des risques]
- headword: summum jus, summa injuria
  kind: maxim
  domain: civil
  minLevel: 5
  plain: Appliquer une règle avec trop de rigueur peut conduire à un résultat très injuste.
  licence: Le droit poussé à l'extrême devient le comble de l'iniquité. Rapportée par Cicéron, la formule inspire les correctifs que sont l'équité et l'abus de droit.
  related: [équité, abus de droit]
- headword: qui potest plus, potest minus
  kind: maxim
  domain: civil
  minLevel: 5
  plain: Celui qui a le droit de faire une chose importante a aussi le droit d'en faire une plus petite.
  licence: Le pouvoir d'accomplir l'acte le plus grave inclut celui d'accomplir un acte moindre. Ainsi, la capacité d'aliéner un bien emporte celle de l'hypothéquer.
  related: [a fortiori]
- headword: jus est ars boni et aequi
  kind: maxim
  domain: civil
  minLevel: 6
  plain: Le métier du juriste consiste à chercher ce qui est bien et juste.
  licence: Le droit est la recherche pratique du bien et du juste. Cette définition de Celse, citée par Ulpien, ouvre le Digeste.
  related: [équité, Digeste]
- headword: neminem laedit qui suo jure utitur
  kind: maxim
  domain: civil
  minLevel: 6
  plain: On n'a rien à se reprocher quand on fait seulement ce qui nous est permis, même si cela gêne quelqu'un.
  licence: Celui qui exerce son droit ne fait de tort à personne. L'adage est tempéré par les théories de l'abus de droit et du trouble anormal de voisinage.
  related: [abus de droit, trouble anormal de voisinage]
- headword: malitiis non est indulgendum
  kind: maxim
  domain: civil
  minLevel: 7
  plain: La justice n'a pas à protéger celui qui agit par pure méchanceté.
  licence: Il ne faut avoir aucune complaisance pour la malveillance. Tiré du Digeste, l'adage justifie de sanctionner l'exercice d'un droit inspiré par l'intention de nuire.
  related: [abus de droit, fraus omnia corrumpit]
- headword: jura vigilantibus, non dormientibus prosunt
  kind: maxim
  domain: civil
  minLevel: 6
  plain: La justice aide ceux qui s'occupent de leurs affaires à temps, pas ceux qui les négligent.
  licence: Les lois profitent aux personnes diligentes, non aux négligentes. L'adage justifie la prescription, les forclusions et la préférence donnée à celui qui publie son droit le premier.
  related: [prescription extinctive]
- headword: leges ab omnibus intellegi debent
  kind: maxim
  domain: civil
  minLevel: 7
  plain: Les règles doivent pouvoir être comprises par tous ceux qui ont à leur obéir.
  licence: Les lois doivent être comprises de tous. Issue du Code de Justinien, où elle fondait le devoir de les connaître, la formule évoque aujourd'hui l'exigence de clarté des textes.
  related: [accessibilité et intelligibilité de la loi, nul n'est censé ignorer la loi]
- headword: lex dubia non obligat
  kind: maxim
  domain: civil
  minLevel: 7
  plain: On n'est pas tenu d'obéir à une règle dont l'existence ou le sens est vraiment incertain.
  licence: Une loi incertaine ne lie pas. Issu de la théologie morale et du droit canonique, l'adage ne dispense pas le juge français d'interpréter et d'appliquer un texte obscur.
  related: [droit canonique]
- headword: ubi emolumentum, ibi onus
  kind: maxim
  domain: civil
  minLevel: 6
  plain: Celui qui tire profit d'une activité doit aussi en supporter les inconvénients.
  licence: Là où est le profit, là doit être la charge. L'adage inspire la responsabilité fondée sur le risque-profit et la corrélation entre l'actif recueilli et le passif supporté.
  related: [théorie du risque]
- headword: ubi eadem ratio, ibi idem jus
  kind: maxim
  domain: civil
  minLevel: 6
  plain: Deux situations qui se ressemblent pour l'essentiel doivent recevoir la même solution.
  licence: Là où le motif est le même, la règle doit être la même. L'adage autorise à étendre un texte à un cas semblable qu'il n'a pas prévu.
  related: [raisonnement par analogie, a pari]
- headword: idem est non esse et non probari
  kind: maxim
  domain: civil
  minLevel: 5
  plain: Devant un juge, un droit que l'on ne peut pas démontrer ne vaut pas mieux qu'un droit inexistant.
  licence: Ne pas exister et ne pas être établi reviennent au même. Le droit non prouvé subsiste en théorie, mais son titulaire ne peut en obtenir la sanction.
  related: [preuve, charge de la preuve]
- headword: in lege Aquilia et levissima culpa venit
  kind: maxim
  domain: civil
  minLevel: 7
  plain: Même la plus petite imprudence oblige à réparer le tort qu'elle a causé.
  licence: En matière délictuelle, la faute la plus légère est prise en compte. La règle romaine survit dans l'obligation de répondre de sa simple négligence ou imprudence.
  articles: [civ 1241]
  related: [faute, négligence]
- headword: optima est legum interpres consuetudo
  kind: maxim
  domain: civil
  minLevel: 7
  plain: Pour comprendre un texte, le mieux est de regarder comment on l'a toujours appliqué.
  licence: La coutume est le meilleur guide du sens des lois. La formule du jurisconsulte Paul invite à lire un texte ambigu d'après sa pratique constante.
  related: [coutume, secundum legem]
- headword: privilegia non sunt extendenda
  kind: maxim
  domain: civil
  minLevel: 7
  plain: Un avantage particulier ne profite qu'aux personnes et aux cas pour lesquels il a été accordé.
  licence: Les faveurs particulières ne doivent pas être élargies. Une cause légale de préférence ne peut ainsi être reconnue par analogie à un créancier que le texte ne vise pas.
  related: [exceptio est strictissimae interpretationis, privilège]
- headword: ejus est interpretari legem cujus est condere
  kind: maxim
  domain: civil
  minLevel: 7
  plain: Il revient à celui qui a écrit une règle de dire ce qu'elle signifie.
  licence: Il appartient à l'auteur de la loi d'en fixer le sens. L'adage a fondé le référé législatif et explique encore les lois interprétatives.
  related: [loi interprétative, référé législatif]
- headword: non omne quod licet honestum est
  kind: maxim
  domain: civil
  minLevel: 6
  plain: Une conduite peut être autorisée par la loi tout en étant moralement critiquable.
  licence: Tout ce qui est permis n'est pas pour autant moral. La formule du jurisconsulte Paul marque que le droit et la morale ne coïncident pas.
  related: [règle de droit]
- headword: ex facto oritur jus
  kind: maxim
  domain: civil
  minLevel: 7
  plain: La solution juridique dépend toujours de ce qui s'est réellement passé.
  licence: Le droit naît du fait. L'adage rappelle que la solution dépend des circonstances de l'espèce, et qu'une situation effective peut finir par être juridiquement consacrée.
  related: [fait juridique]
- headword: abusus non tollit usum
  kind: maxim
  domain: civil
  minLevel: 7
  plain: Que certains se servent mal d'une liberté ne suffit pas à l'interdire à tous.
  licence: L'excès ne condamne pas l'exercice normal. Le mauvais emploi d'un droit justifie de sanctionner son auteur, non de supprimer ce droit.
  related: [abus de droit]
- headword: ubi jus, ibi remedium
  kind: maxim
  domain: civil
  minLevel: 7
  plain: Quiconque possède un droit doit avoir un moyen de le faire respecter en justice.
  licence: Là où il y a un droit, il y a un recours. Cher à la common law, l'adage rejoint l'exigence d'une protection juridictionnelle effective.
  related: [action en justice]
- headword: causa proxima, non remota spectatur
  kind: maxim
  domain: civil
  minLevel: 7
  plain: Pour expliquer un dommage, on retient l'événement qui l'a directement provoqué, pas ses origines lointaines.
  licence: On considère l'antécédent immédiat, non l'antécédent éloigné. Cette conception du lien causal, familière au droit anglais des assurances, n'est pas retenue comme critère général en France.
  related: [lien de causalité, causalité adéquate]
- headword: scire leges non est verba earum tenere sed vim ac potestatem
  kind: maxim
  domain: civil
  minLevel: 7
  plain: Connaître un texte ne consiste pas à en réciter les mots, mais à en comprendre le sens.
  licence: Savoir les lois, ce n'est pas en retenir les termes, mais en saisir la force et la portée. Celse fait ainsi prévaloir l'esprit sur la lettre.
  related: [ratio legis, interprétation téléologique]
- headword: imperitia culpae adnumeratur
  kind: maxim
  domain: civil
  minLevel: 7
  plain: Celui qui accepte un travail sans savoir le faire est responsable des dégâts.
  licence: L'incompétence est comptée comme une faute. Le professionnel ne peut s'excuser par son manque d'habileté ou de connaissances dans l'art qu'il prétend exercer.
  related: [faute, négligence]
- headword: nemo dominus membrorum suorum videtur
  kind: maxim
  domain: civil
  minLevel: 7
  plain: Notre corps n'est pas un bien dont nous pourrions disposer comme d'un objet.
  licence: Nul n'est regardé comme propriétaire de son corps. La formule d'Ulpien est invoquée à l'appui de l'indisponibilité et de la non-patrimonialité du corps humain.
  related: [non-patrimonialité du corps humain]
- headword: qui dicit de uno negat de altero
  kind: maxim
  domain: civil
  minLevel: 6
  plain: Un texte qui ne cite qu'un cas laisse entendre que les autres sont exclus.
  licence: Affirmer une chose d'un cas, c'est l'exclure pour le cas opposé. L'adage exprime l'argument a contrario, qui n'est sûr que s'il ramène au principe.
  related: [a contrario, "ubi lex voluit dixit, ubi noluit tacuit"]
- headword: ubi lex voluit dixit, ubi noluit tacuit
  kind: maxim
  domain: civil
  minLevel: 7
  plain: Si un texte ne prévoit pas quelque chose, on suppose que son auteur l'a fait exprès.
  licence: Quand la loi a voulu, elle a parlé ; quand elle n'a pas voulu, elle s'est tue. L'adage défend d'ajouter au texte en tenant son silence pour délibéré.
  related: [qui dicit de uno negat de altero, exégèse]
- headword: lex prospicit, non respicit
  kind: maxim
  domain: civil
  minLevel: 6
  plain: Une règle nouvelle est faite pour l'avenir et ne revient pas sur le passé.
  licence: La loi regarde devant elle, non derrière. L'adage exprime qu'un texte ne saisit pas, en principe, les situations achevées avant son entrée en vigueur.
  articles: [civ 2]
  related: [non-rétroactivité des lois]
- headword: renuntiatio non praesumitur
  kind: maxim
  domain: civil
  minLevel: 6
  plain: On ne suppose jamais que quelqu'un a abandonné son droit ; il faut qu'il l'ait clairement montré.
  licence: L'abandon d'un droit ne se suppose pas. Il peut être tacite, mais doit alors résulter d'actes non équivoques, et non du seul silence ou de l'inaction.
  related: [cuilibet licet juri pro se introducto renuntiare]
- headword: verba volant, scripta manent
  kind: maxim
  domain: civil
  minLevel: 4
  plain: Mieux vaut garder une trace sur papier, car ce qui est seulement dit s'oublie ou se conteste.
  licence: Les paroles s'envolent, les écrits restent. Le proverbe explique la préférence du droit civil pour la preuve littérale des actes juridiques.
  related: [preuve littérale]
- headword: praesumptio sumitur de eo quod plerumque fit
  kind: maxim
  domain: civil
  minLevel: 7
  plain: Faute de preuve, on suppose que les choses se sont passées comme elles se passent d'habitude.
  licence: On tient pour vrai ce qui arrive le plus souvent. L'adage fonde les présomptions sur la probabilité, comme celle qui désigne le mari comme père de l'enfant.
  variants: [plerumque fit]
  related: [présomption]
- headword: omnis definitio in jure civili periculosa est
  kind: maxim
  domain: civil
  minLevel: 7
  plain: Enfermer une notion juridique dans une formule est risqué, car un cas imprévu vient vite la contredire.
  licence: Toute formule générale est dangereuse en droit. Cette mise en garde de Javolenus est invoquée pour laisser à la doctrine et aux juges le soin de préciser les notions.
  related: [standard juridique]
- headword: nul n'est censé ignorer la loi
  kind: maxim
  domain: civil
  minLevel: 3
  plain: On ne peut pas échapper à une règle en disant qu'on ne la connaissait pas.
  licence: Personne ne peut se soustraire à un texte publié en alléguant qu'il ne le connaissait pas. Cette fiction nécessaire est tempérée, au pénal, par l'erreur de droit inévitable.
  articles: [pen 122-3]
  variants: [nemo censetur ignorare legem]
  related: [fiction juridique, Journal officiel]
- headword: non exemplis sed legibus judicandum est
  kind: maxim
  domain: civil
  minLevel: 7
  plain: Un tribunal doit s'appuyer sur les textes, et pas seulement copier ce que d'autres ont décidé.
  licence: Il faut statuer d'après les lois, non d'après les précédents. Issue du Code de Justinien, la règle explique qu'une simple référence à un arrêt antérieur ne suffise pas à motiver.
  related: [jurisprudence, arrêt de règlement]
- headword: hominum causa omne jus constitutum est
  kind: maxim
  domain: civil
  minLevel: 7
  plain: Les règles sont faites pour servir les êtres humains, et non l'inverse.
  licence: Tout le droit a été établi pour les êtres humains. Hermogénien en déduisait qu'il faut traiter d'abord de l'état des personnes.
  related: [personne physique]
- headword: de plein droit
  kind: phrase
  domain: civil
  minLevel: 4
  plain: Automatiquement, sans qu'il soit besoin de le demander ni d'obtenir une décision.
  licence: Par le seul effet de la loi ou d'une clause, sans formalité, manifestation de volonté ni jugement. Appliquée à une responsabilité, l'expression signifie qu'aucune faute n'est exigée.
  related: [ipso facto, de jure, ipso jure]
- headword: à titre gratuit
  kind: phrase
  domain: civil
  minLevel: 4
  plain: Sans rien demander en échange, comme lorsqu'on fait un cadeau ou qu'on rend service.
  licence: Se dit d'un acte procurant à autrui un avantage sans contrepartie attendue ni reçue, comme la donation ou le prêt à usage.
  articles: [civ 1107]
  contrasts: [à titre onéreux]
  related: [donation]
- headword: à titre onéreux
  kind: phrase
  domain: civil
  minLevel: 4
  plain: En échange de quelque chose, le plus souvent d'un prix.
  licence: Se dit d'un acte dans lequel chaque partie reçoit un avantage en contrepartie de celui qu'elle procure, comme la vente ou le bail.
  articles: [civ 1107]
  contrasts: [à titre gratuit]
  related: [vente]
- headword: nonobstant
  kind: phrase
  domain: civil
  minLevel: 5
  plain: Malgré telle règle ou tel fait, qui n'empêche donc rien.
  licence: Sans que puisse y faire obstacle la disposition ou la circonstance visée. Suivi des mots « toute clause contraire », il signale une règle impérative.
  related: [loi impérative, dérogation]
- headword: ès qualités
  kind: phrase
  domain: civil
  minLevel: 6
  plain: En raison de la fonction que l'on occupe, par exemple comme tuteur, et non pour soi-même.
  licence: Se dit d'une personne qui agit ou est poursuivie au titre de ses fonctions et non en son nom personnel. Les effets se produisent dans le patrimoine qu'elle représente.
  related: [représentation]
- headword: pretium doloris
  kind: latin
  domain: civil
  minLevel: 5
  plain: Somme versée à une personne blessée pour compenser ce qu'elle a souffert.
  licence: Indemnité réparant les souffrances physiques et psychiques de la victime d'un dommage corporel. Elle correspond aujourd'hui au poste des souffrances endurées jusqu'à la consolidation.
  synonyms: [souffrances endurées]
  related: [dommage corporel, préjudice moral]
- headword: a contrario
  kind: latin
  domain: civil
  minLevel: 4
  plain: En déduisant que, si une règle vaut pour un cas, la solution inverse vaut pour le cas opposé.
  licence: Par un raisonnement qui tire d'hypothèses opposées des conséquences opposées. L'argument est surtout probant lorsqu'il part d'une exception pour revenir au principe.
  contrasts: [a pari, a fortiori]
  related: [qui dicit de uno negat de altero]
- headword: a fortiori
  kind: latin
  domain: civil
  minLevel: 4
  plain: À plus forte raison ; s'il est interdit de blesser, il est encore plus interdit de tuer.
  licence: À plus forte raison. L'argument étend une règle à un cas non prévu dans lequel ses motifs se retrouvent avec davantage de force.
  contrasts: [a contrario]
  related: ["qui potest plus, potest minus", a pari]
- headword: a pari
  kind: latin
  domain: civil
  minLevel: 5
  plain: En appliquant à un cas non prévu la solution donnée pour un cas semblable.
  licence: Par identité de raison. L'argument transpose une règle à une situation comparable à celle qu'elle vise, parce que ses motifs y valent tout autant.
  contrasts: [a contrario]
  related: [raisonnement par analogie, "ubi eadem ratio, ibi idem jus"]
- headword: ratio legis
  kind: latin
  domain: civil
  minLevel: 5
  plain: But que poursuivait l'auteur d'un texte, et qui aide à en comprendre le sens.
  licence: Raison d'être d'un texte. Recherchée notamment dans les travaux préparatoires, elle guide l'interprète lorsque la lettre est obscure ou incomplète.
  related: [interprétation téléologique, travaux préparatoires]
- headword: de lege lata
  kind: latin
  domain: civil
  minLevel: 5
  plain: D'après les règles telles qu'elles existent aujourd'hui, qu'on les approuve ou non.
  licence: Du point de vue du droit en vigueur. L'expression annonce une description de l'état du droit, sans jugement sur les réformes souhaitables.
  contrasts: [de lege ferenda]
  related: [droit positif]
- headword: de lege ferenda
  kind: latin
  domain: civil
  minLevel: 5
  plain: D'après les règles telles qu'on souhaiterait qu'elles deviennent grâce à une future réforme.
  licence: Du point de vue de la loi à faire. L'expression annonce une proposition de réforme plutôt qu'un exposé du droit positif.
  contrasts: [de lege lata]
  related: [doctrine]
- headword: contra legem
  kind: latin
  domain: civil
  minLevel: 5
  plain: Se dit d'une habitude ou d'une lecture qui s'oppose à ce que dit un texte.
  licence: En opposition avec la loi. Une telle coutume est en principe sans valeur, malgré des exceptions admises comme la présomption de solidarité entre commerçants.
  contrasts: [secundum legem, praeter legem]
  related: [coutume]
- headword: praeter legem
  kind: latin
  domain: civil
  minLevel: 5
  plain: Se dit d'une habitude qui sert de règle sur un sujet dont aucun texte ne parle.
  licence: Dans le silence de la loi. Se dit de la coutume qui comble une lacune sans qu'un texte y renvoie ni s'y oppose.
  contrasts: [contra legem, secundum legem]
  related: [coutume]
- headword: secundum legem
  kind: latin
  domain: civil
  minLevel: 5
  plain: Se dit d'une habitude qui s'applique parce qu'un texte demande de la suivre.
  licence: En vertu de la loi. Se dit de la coutume à laquelle un texte renvoie, comme les usages locaux sur la distance des plantations.
  articles: [civ 671]
  contrasts: [contra legem, praeter legem]
  related: [coutume]
- headword: erga omnes
  kind: latin
  domain: civil
  minLevel: 5
  plain: Qui vaut pour tout le monde, et pas seulement pour les personnes directement concernées.
  licence: À l'égard de tous. Se dit d'un droit opposable à quiconque ou d'une décision dotée d'une autorité absolue, telle l'annulation pour excès de pouvoir.
  contrasts: [inter partes]
  related: [opposabilité]
- headword: inter partes
  kind: latin
  domain: civil
  minLevel: 5
  plain: Qui ne vaut que pour les signataires d'un contrat ou les adversaires d'un procès.
  licence: Entre les seuls contractants ou plaideurs. L'expression marque l'effet relatif des conventions et l'autorité relative de la chose jugée.
  contrasts: [erga omnes]
  related: [effet relatif]
- headword: de jure
  kind: latin
  domain: civil
  minLevel: 5
  plain: Officiellement, d'après les règles, quelle que soit la situation sur le terrain.
  licence: En droit. Se dit d'une situation ou d'une qualité fondée sur un titre régulier, indépendamment de son effectivité.
  contrasts: [de facto]
  related: [de plein droit]
- headword: de facto
  kind: latin
  domain: civil
  minLevel: 4
  plain: Dans la réalité, même si rien ne le reconnaît officiellement.
  licence: Dans la réalité, sans titre juridique. Se dit d'une situation effective à laquelle le droit peut néanmoins attacher certaines conséquences.
  contrasts: [de jure]
  related: [théorie de l'apparence]
- headword: ipso facto
  kind: latin
  domain: civil
  minLevel: 5
  plain: Par cela même, comme conséquence immédiate de ce qui vient d'arriver.
  licence: Par la seule survenance d'un événement. L'effet juridique en découle automatiquement, sans décision ni formalité supplémentaire.
  related: [de plein droit, ipso jure]
- headword: sui generis
  kind: latin
  domain: civil
  minLevel: 5
  plain: Unique en son espèce, impossible à ranger dans une catégorie connue.
  licence: D'une espèce qui lui est propre. Se dit d'un acte ou d'une institution irréductible aux qualifications existantes, et dont le régime doit être construit à part.
  related: [qualification]
- headword: in abstracto
  kind: latin
  domain: civil
  minLevel: 5
  plain: En comparant avec ce qu'aurait fait une personne ordinaire, sans tenir compte des particularités de l'intéressé.
  licence: Par référence à un modèle général, sans égard aux aptitudes propres de l'intéressé. La faute civile s'apprécie ainsi, au regard de la personne raisonnable.
  contrasts: [in concreto]
  related: [personne raisonnable]
- headword: in concreto
  kind: latin
  domain: civil
  minLevel: 5
  plain: En tenant compte de la personne telle qu'elle est, avec son âge, son expérience et sa situation.
  licence: D'après les circonstances de l'espèce et les caractéristiques propres de l'intéressé. Le caractère déterminant d'un vice du consentement s'apprécie ainsi.
  articles: [civ 1130]
  contrasts: [in abstracto]
  related: [consentement]
- headword: summa divisio
  kind: latin
  domain: civil
  minLevel: 5
  plain: Grand partage d'une matière en deux catégories, dans lesquelles tout doit trouver sa place.
  licence: Distinction première et exhaustive d'une matière, dont dépendent les autres classifications. Ainsi s'opposent droit public et droit privé, personnes et choses, meubles et immeubles.
  related: [qualification]
- headword: instrumentum
  kind: latin
  domain: civil
  minLevel: 5
  plain: Papier ou fichier qui garde la trace d'un accord, par opposition à l'accord lui-même.
  licence: Écrit qui constate un acte juridique. Son irrégularité n'atteint que la preuve de l'opération, sauf si la forme est exigée pour sa validité.
  contrasts: [negotium]
  related: [preuve littérale]
- headword: negotium
  kind: latin
  domain: civil
  minLevel: 5
  plain: Opération voulue par des personnes, comme une vente, par opposition au document qui en garde la trace.
  licence: Opération juridique considérée dans sa substance, c'est-à-dire la manifestation de volonté, indépendamment de l'écrit qui la constate.
  contrasts: [instrumentum]
  related: [acte juridique]
- headword: damnum emergens
  kind: latin
  domain: civil
  minLevel: 5
  plain: Argent que la victime a réellement perdu ou dû dépenser, comme des frais de réparation.
  licence: Perte subie. Cet appauvrissement effectif forme, avec le gain manqué, l'une des deux composantes du préjudice patrimonial.
  articles: [civ 1231-2]
  contrasts: [lucrum cessans]
  related: [préjudice matériel]
- headword: lucrum cessans
  kind: latin
  domain: civil
  minLevel: 5
  plain: Argent que la victime aurait dû gagner et dont elle a été privée.
  licence: Gain manqué. Il n'est réparable que s'il était suffisamment certain ; simplement probable, il relève de la perte de chance.
  articles: [civ 1231-2]
  contrasts: [damnum emergens]
  related: [préjudice économique, perte de chance]
- headword: mutatis mutandis
  kind: latin
  domain: civil
  minLevel: 5
  plain: En appliquant la même solution à un autre cas, avec les ajustements nécessaires.
  licence: En changeant ce qui doit l'être. La formule transpose une règle ou un précédent à une situation voisine, sous réserve des adaptations qu'imposent leurs différences.
  related: [raisonnement par analogie, a pari]
