- headword: contrat de travail
  domain: labour
  minLevel: 2
  plain: Accord par lequel une personne se met au service d'un employeur et suit ses ordres, en échange d'une paie.
  licence: Convention par laquelle une personne fournit une prestation sous la subordination d'une autre, moyennant rémunération. Sa forme normale est à durée indéterminée.
  master: Convention définie par la jurisprudence, dont la qualification, indisponible, dépend des conditions de fait de l'activité. Elle ouvre un statut légal et conventionnel ; sa modification exige l'accord du salarié, à la différence d'un simple changement des conditions de travail.
  articles: [trav L1221-1, trav L1221-2]
  related: [lien de subordination, contrat à durée déterminée, salaire]
- headword: lien de subordination
  domain: labour
  minLevel: 4
  plain: Situation de celui qui reçoit des ordres d'un employeur, lequel peut le surveiller et le sanctionner.
  licence: Soumission à l'autorité d'un employeur qui peut donner des ordres, en contrôler l'exécution et sanctionner les manquements. C'est le critère du salariat.
  master: Critère juridique du contrat de travail, préféré à la dépendance économique et défini par l'arrêt Société générale. Il s'établit par un faisceau d'indices, dont l'intégration à un service organisé unilatéralement, et a permis de requalifier des travailleurs de plateformes.
  articles: [trav L8221-6]
  related: [contrat de travail]
- headword: contrat à durée déterminée
  domain: labour
  minLevel: 3
  plain: Embauche prévue pour un temps limité, par exemple pour remplacer une personne absente.
  licence: Engagement salarié assorti d'un terme, permis seulement pour une tâche précise et temporaire, dans les cas énumérés par la loi. Il doit être écrit.
  master: Forme d'emploi d'exception, qui ne peut pourvoir durablement un poste lié à l'activité normale et permanente, à peine de requalification. Sa rupture anticipée n'est admise que dans des cas limitatifs, et son terme ouvre en principe droit à une indemnité de précarité.
  articles: [trav L1242-1, trav L1242-2]
  acronym: CDD
  related: [contrat de travail]
- headword: salaire
  domain: labour
  minLevel: 1
  plain: Argent que l'on reçoit chaque mois de son patron en échange de son travail.
  licence: Rémunération que l'employeur doit en contrepartie du travail fourni. Elle ne peut être inférieure au minimum légal ni au minimum conventionnel.
  master: Contrepartie du travail subordonné, que l'employeur ne peut modifier seul lorsqu'elle est contractuelle et qui obéit à l'égalité de traitement. Son caractère alimentaire explique son insaisissabilité partielle et ses garanties en cas de procédure collective ; l'action en paiement se prescrit par trois ans.
  articles: [trav L3221-3, trav L3245-1]
  related: [contrat de travail]
- headword: licenciement
  domain: labour
  minLevel: 2
  plain: Décision d'un employeur de renvoyer une personne qui travaille pour lui.
  licence: Rupture du contrat de travail à durée indéterminée par la volonté de l'employeur. Elle exige une cause réelle et sérieuse, personnelle ou économique.
  master: Acte unilatéral de l'employeur, soumis à une procédure et à une motivation écrite qui fixe les limites du litige. Injustifié, il ouvre une indemnité encadrée depuis 2017 par un barème ; nul, notamment pour discrimination, il échappe au barème et permet la réintégration.
  articles: [trav L1232-1, trav L1233-3, trav L1235-3]
  contrasts: [démission, rupture conventionnelle]
  related: [faute grave]
- headword: démission
  domain: labour
  minLevel: 2
  plain: Décision d'une personne de quitter d'elle-même son emploi.
  licence: Rupture du contrat de travail à durée indéterminée par la seule volonté, claire et non équivoque, du salarié. Elle n'a pas à être motivée.
  master: Acte unilatéral du salarié, requalifié en prise d'acte lorsque des griefs contemporains le rendent équivoque. Elle ne se présume pas, sauf, depuis la loi du 21 décembre 2022, en cas d'abandon de poste persistant après mise en demeure.
  articles: [trav L1237-1, trav L1237-1-1]
  contrasts: [rupture conventionnelle]
- headword: rupture conventionnelle
  domain: labour
  minLevel: 4
  plain: Fin d'un emploi décidée d'un commun accord entre le salarié et son employeur.
  licence: Accord par lequel l'employeur et le salarié mettent fin à un contrat à durée indéterminée, moyennant une indemnité et après homologation administrative.
  master: Mode autonome de rupture créé en 2008, dont un entretien, un délai de rétractation de quinze jours et l'homologation garantissent le libre consentement. Un différend entre les parties ne la vicie pas par lui-même ; elle ouvre droit à l'assurance chômage.
  articles: [trav L1237-11, trav L1237-13]
  related: [contrat de travail]
- headword: faute grave
  domain: labour
  minLevel: 4
  plain: Comportement d'un salarié si inacceptable qu'il peut être renvoyé tout de suite, sans préavis.
  licence: Manquement du salarié qui rend impossible son maintien dans l'entreprise. Il le prive du préavis et de l'indemnité de licenciement.
  master: Degré intermédiaire entre la faute sérieuse et la faute lourde, qui suppose l'intention de nuire. L'employeur en supporte la preuve et doit engager la procédure dans un délai restreint ; elle autorise aussi la rupture anticipée d'un contrat à durée déterminée.
  articles: [trav L1234-1, trav L1234-9]
  related: [licenciement]
- headword: convention collective
  domain: labour
  minLevel: 4
  plain: Accord entre syndicats et employeurs qui fixe les salaires et les conditions de travail de tout un métier.
  licence: Accord écrit entre employeurs et syndicats représentatifs, qui règle l'ensemble des conditions d'emploi, de travail et des garanties sociales dans une branche ou une entreprise.
  master: Acte contractuel par sa formation et réglementaire par son effet impératif, immédiat et automatique sur les contrats de travail. L'extension l'impose à toute la branche ; depuis les ordonnances de 2017, l'accord d'entreprise prime en principe, hors des matières réservées.
  articles: [trav L2221-2, trav L2254-1]
  related: [syndicat]
- headword: syndicat
  domain: labour
  minLevel: 2
  plain: Groupe de personnes qui s'unissent pour défendre leurs droits au travail.
  licence: Groupement qui a pour objet exclusif de défendre les droits et les intérêts, collectifs et individuels, des membres d'une profession.
  master: Personne morale librement constituée depuis la loi du 21 mars 1884, habilitée à agir pour l'intérêt collectif de la profession. Sa représentativité, qui lui permet de négocier, se prouve depuis 2008 par sept critères, dont une audience de 10 % dans l'entreprise et de 8 % au-delà.
  articles: [trav L2131-1, trav L2121-1]
  variants: [syndicat professionnel]
  related: [convention collective, grève]
- headword: grève
  domain: labour
  minLevel: 1
  plain: Moment où des personnes arrêtent ensemble de travailler pour réclamer quelque chose.
  licence: Cessation collective et concertée du travail, destinée à appuyer des revendications professionnelles. Elle suspend le contrat et le salaire.
  master: Droit individuel d'exercice collectif, garanti par le Préambule de 1946, qui ne peut justifier un licenciement sauf faute lourde. Il suppose un arrêt complet du travail, ce qui exclut la grève perlée ; les services publics connaissent un préavis et des limites tirées de la continuité.
  articles: [trav L2511-1]
  variants: [droit de grève]
  related: [syndicat]
- headword: conseil de prud'hommes
  domain: labour
  minLevel: 3
  plain: Tribunal qui règle les conflits entre un salarié et son employeur.
  licence: Juridiction paritaire du premier degré, compétente pour les litiges individuels nés d'un contrat de travail de droit privé.
  master: Juridiction d'exception formée à égalité de salariés et d'employeurs, désignés sur proposition de leurs organisations. L'instance s'ouvre en principe par une tentative de conciliation ; en cas de partage des voix, un juge du tribunal judiciaire intervient comme départiteur.
  articles: [trav L1411-1]
  variants: [prud'hommes]
  related: [licenciement, compétence]
