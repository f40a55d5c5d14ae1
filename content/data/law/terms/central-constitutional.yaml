- headword: Constitution
  domain: constitutional
  minLevel: 2
  plain: Le texte le plus important d'un pays, qui dit comment il est dirigé et quels sont les droits de chacun.
  licence: Norme suprême de l'État, qui organise les pouvoirs publics et garantit les droits fondamentaux. Celle de la Ve République date du 4 octobre 1958.
  master: Au sens matériel, règles de dévolution et d'exercice du pouvoir ; au sens formel, normes révisables selon une procédure renforcée. Celle de 1958 prime les traités dans l'ordre interne et interdit de réviser la forme républicaine, sans que le juge contrôle les lois de révision.
  articles: [ddhc 16, const 89]
  related: [bloc de constitutionnalité, hiérarchie des normes, loi]
- headword: loi
  domain: constitutional
  minLevel: 1
  plain: Règle votée par les députés et les sénateurs, que tout le monde doit respecter.
  licence: Texte voté par le Parlement, ou adopté par référendum, et promulgué par le président de la République. Au sens large, le mot désigne toute règle écrite, générale et obligatoire.
  master: Acte du législateur, longtemps souverain comme expression de la volonté générale. Depuis 1958, son domaine est délimité, quoique largement entendu, et elle doit respecter la Constitution et les traités ; elle ne peut rétroagir en matière répressive que si elle est plus douce.
  articles: [const 24, const 34, civ 2]
  contrasts: [ordonnance]
  related: [Parlement]
- headword: ordonnance
  domain: constitutional
  minLevel: 4
  plain: Texte que le Gouvernement adopte à la place du Parlement, avec sa permission, pour aller plus vite.
  licence: Acte pris par le Gouvernement dans le domaine de la loi, sur habilitation temporaire du Parlement. Il acquiert valeur législative par sa ratification expresse.
  master: Acte de législation déléguée, caduc si le projet de ratification n'est pas déposé à temps. Non ratifiée, elle reste attaquable devant le Conseil d'État ; depuis 2020, ses dispositions relevant de la loi peuvent toutefois faire l'objet d'une QPC une fois l'habilitation expirée.
  otherSenses:
    - domain: procedure
      text: Décision rendue par un juge unique, par exemple en référé, sur requête ou au cours d'une instruction.
  articles: [const 38]
  related: [pouvoir réglementaire, Gouvernement]
- headword: Parlement
  domain: constitutional
  minLevel: 1
  plain: Les députés et les sénateurs, élus pour discuter et voter les lois.
  licence: Organe représentatif qui vote la loi, contrôle le Gouvernement et évalue les politiques publiques. Il comprend l'Assemblée nationale et le Sénat.
  master: Organe législatif au bicamérisme inégalitaire, puisque l'Assemblée peut recevoir le dernier mot et renverser seule le Gouvernement. Le parlementarisme rationalisé de 1958 a encadré son domaine et ses procédures ; la révision de 2008 lui a rendu une partie de son ordre du jour.
  articles: [const 24, const 45]
  contrasts: [Gouvernement]
  related: [loi]
- headword: Gouvernement
  domain: constitutional
  minLevel: 1
  plain: L'équipe formée par le Premier ministre et les ministres pour diriger le pays.
  licence: Organe collégial de l'exécutif, qui détermine et conduit la politique de la Nation. Dirigé par le Premier ministre, il est responsable devant l'Assemblée nationale.
  master: Collège solidaire nommé par le chef de l'État, sans investiture obligatoire, qui dispose de l'administration et de la force armée. Subordonné en fait au président quand les majorités concordent, il retrouve sa pleine compétence en cohabitation ; une motion de censure le contraint à démissionner.
  articles: [const 20, const 49]
  contrasts: [président de la République]
  related: [pouvoir réglementaire]
- headword: président de la République
  domain: constitutional
  minLevel: 1
  plain: La personne élue pour cinq ans par les Français pour être à la tête du pays.
  licence: Chef de l'État, élu pour cinq ans au suffrage universel direct. Il nomme le Premier ministre, promulgue les lois et peut dissoudre l'Assemblée nationale.
  master: Arbitre et garant selon le texte de 1958, devenu chef réel de l'exécutif par l'élection directe, décidée en 1962, et le fait majoritaire. Il exerce sans contreseing ses pouvoirs propres ; irresponsable pour les actes de sa fonction, il peut être destitué par la Haute Cour.
  articles: [const 5, const 6, const 19]
  related: [référendum]
- headword: Conseil constitutionnel
  domain: constitutional
  minLevel: 3
  plain: Institution de neuf membres nommés qui vérifie que les lois respectent le texte fondamental du pays.
  licence: Institution chargée de contrôler la conformité des lois à la norme suprême et la régularité des élections nationales. Ses neuf membres nommés siègent neuf ans.
  master: Organe conçu en 1958 pour contenir le Parlement, devenu gardien des libertés par sa décision de 1971, la saisine parlementaire de 1974 et la QPC. Ses décisions, sans recours, s'imposent à toutes les autorités ; le mode de nomination et la présence de droit des anciens présidents restent critiqués.
  articles: [const 56, const 61, const 62]
  related: [contrôle de constitutionnalité, question prioritaire de constitutionnalité]
- headword: séparation des pouvoirs
  domain: constitutional
  minLevel: 3
  plain: Idée que faire les lois, les appliquer et juger doivent être confiés à des autorités différentes, pour éviter les abus.
  licence: Principe qui répartit les fonctions législative, exécutive et juridictionnelle entre des organes distincts, afin qu'ils se limitent mutuellement.
  master: Principe de non-cumul des fonctions de l'État, hérité de Locke et de Montesquieu, dit souple en régime parlementaire et strict en régime présidentiel. Eisenmann y lisait une balance plutôt qu'un isolement ; sa conception française fonde l'existence du juge administratif.
  articles: [ddhc 16]
  related: [État de droit]
- headword: hiérarchie des normes
  domain: constitutional
  minLevel: 4
  plain: Classement des règles par étages, chacune devant respecter celles qui sont au-dessus d'elle.
  licence: Organisation de l'ordre juridique en degrés, où chaque règle doit respecter celles du degré supérieur. Viennent dans l'ordre la Constitution, les traités, les lois et les règlements.
  master: Structure par degrés théorisée par Kelsen, où chaque norme tire sa validité de celle qui règle sa production. Elle ne vaut que par les contrôles qui la sanctionnent, et se trouble lorsque le juge interne affirme la suprématie de la Constitution et le juge de l'Union la primauté de son droit.
  articles: [const 55, const 61]
  related: [contrôle de constitutionnalité, contrôle de conventionnalité, État de droit]
- headword: bloc de constitutionnalité
  domain: constitutional
  minLevel: 4
  plain: Tous les textes et principes du rang le plus élevé, dont la Déclaration de 1789, que les lois doivent respecter.
  licence: Ensemble des normes de rang suprême, qui réunit le texte de 1958, la Déclaration de 1789, le Préambule de 1946 et la Charte de l'environnement.
  master: Normes de référence du contrôle des lois, selon l'expression popularisée par Favoreu après la décision de 1971. S'y ajoutent les principes fondamentaux reconnus par les lois de la République et des principes et objectifs dégagés par le juge ; les traités en sont exclus.
  related: [Constitution, contrôle de constitutionnalité]
- headword: contrôle de constitutionnalité
  domain: constitutional
  minLevel: 4
  plain: Vérification qu'une loi respecte le texte fondamental du pays.
  licence: Examen de la conformité d'une loi à la norme suprême de l'État. En France, il a lieu avant la promulgation ou, depuis 2010, à l'occasion d'un procès.
  master: Garantie juridictionnelle de la Constitution, diffuse et concrète dans le modèle américain, concentrée et abstraite dans le modèle kelsénien. Obligatoire en France pour les lois organiques et les règlements des assemblées, il épargne les lois référendaires et se nuance de réserves d'interprétation.
  articles: [const 61, const 61-1]
  contrasts: [contrôle de conventionnalité]
  related: [Conseil constitutionnel, question prioritaire de constitutionnalité]
- headword: question prioritaire de constitutionnalité
  domain: constitutional
  minLevel: 4
  plain: Moyen offert à une personne, pendant son procès, de faire supprimer une loi contraire à ses droits fondamentaux.
  licence: Procédure par laquelle une partie à un procès soutient qu'une loi en vigueur viole les droits et libertés garantis par la norme suprême, afin d'en obtenir l'abrogation.
  master: Contrôle a posteriori créé en 2008 et ouvert le 1er mars 2010, filtré par le Conseil d'État et la Cour de cassation. La disposition doit être applicable au litige et non déjà déclarée conforme, sauf changement de circonstances, et la question nouvelle ou sérieuse ; l'abrogation peut être différée.
  articles: [const 61-1, const 62]
  acronym: QPC
  contrasts: [renvoi préjudiciel]
  related: [Conseil constitutionnel]
- headword: référendum
  domain: constitutional
  minLevel: 2
  plain: Vote où tous les citoyens répondent par oui ou par non à une question.
  licence: Procédé de démocratie semi-directe par lequel le corps électoral adopte ou rejette lui-même un texte. Il peut être législatif, constituant ou local.
  master: Exercice direct de la souveraineté nationale, dont le résultat échappe au contrôle de constitutionnalité. L'emploi de l'article 11 pour réviser la Constitution, en 1962 et 1969, reste controversé ; l'initiative partagée exige un cinquième des parlementaires et un dixième des électeurs.
  articles: [const 11, const 89]
  related: [souveraineté]
- headword: État de droit
  domain: constitutional
  minLevel: 3
  plain: Pays où même les dirigeants doivent obéir aux règles, sous le contrôle de juges indépendants.
  licence: Système dans lequel la puissance publique est elle-même soumise aux règles juridiques, dont des juges indépendants assurent le respect.
  master: Modèle issu du Rechtsstaat allemand, que Carré de Malberg opposait à l'État légal, où la loi échappe à tout contrôle. Formel, il se résume à une hiérarchie des normes sanctionnée ; substantiel, il inclut les droits fondamentaux et la sécurité juridique.
  articles: [tue 2]
  related: [hiérarchie des normes, principe de légalité]
- headword: laïcité
  domain: constitutional
  minLevel: 2
  plain: Règle selon laquelle l'État ne favorise aucune religion et laisse chacun libre de croire ou non.
  licence: Principe qui impose la neutralité religieuse de l'État et garantit la liberté de conscience et le libre exercice des cultes.
  master: Principe constitutionnel dont la loi du 9 décembre 1905 fixe le régime, sous réserve de droits locaux comme celui d'Alsace-Moselle. La neutralité oblige les agents du service public et non ses usagers, sauf texte particulier, telle la loi de 2004 pour les élèves des écoles, collèges et lycées publics.
  articles: [const 1]
  related: [service public, principe d'égalité]
- headword: principe d'égalité
  domain: constitutional
  minLevel: 1
  plain: Règle qui dit que la loi est la même pour tous, filles ou garçons, riches ou pauvres.
  licence: Exigence selon laquelle les personnes placées dans la même situation doivent être traitées de la même façon.
  master: Norme constitutionnelle et principe général du droit, qui admet les différences de traitement justifiées par une différence de situation ou par l'intérêt général, en rapport avec l'objet de la règle. À l'inverse du droit européen, il n'oblige pas à traiter différemment des situations différentes.
  articles: [ddhc 6, const 1]
  related: [principe général du droit]
- headword: liberté d'expression
  domain: constitutional
  minLevel: 1
  plain: Droit de dire, d'écrire ou de dessiner ce que l'on pense, sans insulter ni menacer.
  licence: Droit de communiquer et de recevoir des opinions et des informations sans censure. Ses abus, comme la diffamation ou l'injure, sont définis par la loi.
  master: Liberté tenue pour une condition de la démocratie, qui couvre aussi les idées qui heurtent ou inquiètent. La loi du 29 juillet 1881 la soumet à un régime répressif et non préventif ; toute ingérence doit être prévue par la loi, poursuivre un but légitime et rester proportionnée.
  articles: [ddhc 11, cedh 10]
  related: [vie privée]
- headword: dignité de la personne humaine
  domain: constitutional
  minLevel: 3
  plain: Respect dû à chacun, qui interdit de l'humilier ou de le traiter comme un objet.
  licence: Principe qui interdit d'asservir ou de dégrader un individu et de le traiter comme une chose, même avec son accord.
  master: Principe de valeur constitutionnelle, déduit en 1994 du Préambule de 1946, et composante de l'ordre public depuis 1995. Protection de l'individu contre autrui, elle lui est parfois opposée au nom de l'humanité, ce qui la met en tension avec l'autonomie personnelle.
  articles: [civ 16]
  related: [ordre public]
